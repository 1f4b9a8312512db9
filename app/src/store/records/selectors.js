import { weakMapMemoize } from '@reduxjs/toolkit';

const listOf = weakMapMemoize(byId => Object.values(byId));

/** `selectAll('test')` selects a kind as a list that keeps its identity until the kind changes. */
export const selectAll = kind => state => listOf(state.records[kind]);
