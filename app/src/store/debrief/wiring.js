import { addListener } from '@reduxjs/toolkit';
import { weighYesterday, yesterdayReducer } from './index.js';

const WEIGHED_FROM = ['source', 'sourceDetail', 'sourceDecision', 'test', 'following'];
// An import writes page after page.
const SETTLE_MS = 150;

export const reducers = { yesterday: yesterdayReducer };

export const catchUp = weighYesterday;

export const watch = () =>
  addListener({
    predicate: (_action, { records }, previous) =>
      WEIGHED_FROM.some(kind => records[kind] !== previous.records[kind]),
    async effect(_action, { cancelActiveListeners, delay, dispatch }) {
      cancelActiveListeners();
      await delay(SETTLE_MS);
      await dispatch(weighYesterday());
    },
  });
