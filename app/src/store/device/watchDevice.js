import { addListener } from '@reduxjs/toolkit';
import { localDateOf } from '@tercet/core';
import { deviceChanged } from './deviceSlice.js';
import { selectLanguage } from './selectors.js';

export const readDevice =
  () =>
  (dispatch, _getState, { clock, foreground, locale }) =>
    dispatch(
      deviceChanged({
        today: localDateOf(clock.now()),
        hour: clock.now().getHours(),
        isOnScreen: foreground.isActive(),
        locale: locale(),
      }),
    );

export const watchForeground =
  () =>
  (dispatch, _getState, { foreground }) =>
    foreground.subscribe(() => dispatch(readDevice()));

export const watchNetwork =
  () =>
  (dispatch, _getState, { network }) =>
    network.subscribe(online => dispatch(deviceChanged({ online })));

export const watchLanguage =
  () =>
  (dispatch, getState, { i18n }) => {
    const speak = () => i18n.changeLanguage(selectLanguage(getState()));
    speak();
    return dispatch(
      addListener({
        predicate: (_action, state) => selectLanguage(state) !== i18n.language,
        effect: speak,
      }),
    );
  };
