import { weakMapMemoize } from '@reduxjs/toolkit';
import { limitAsync } from 'es-toolkit';
import { selectFormat, selectLanguage } from '../device/selectors.js';
import { publishWatch } from '../exports/publishWatch.js';
import { selectIsRestoring } from '../sync/index.js';
import { announcePersonalRecords } from './announcePersonalRecords.js';
import { publishNotifications } from './publishNotifications.js';
import { publishWidget } from './publishWidget.js';

// Shared by all stores, so that what one account began can't land after the next has cleared up.
const inTurn = limitAsync(work => work(), 1);

// It lasts from change to change, so that only the days that changed are put into words again.
const wordingOf = weakMapMemoize((i18n, format, language) => ({
  t: weakMapMemoize(i18n.getFixedT(language)),
  format,
}));

/** Brings the widget, the notifications and the watch up to date. Never rejects. */
export const publishToPhone =
  () =>
  (dispatch, getState, { i18n, signal, crashReports }) =>
    inTurn(async () => {
      for (const publish of [
        publishWidget,
        publishNotifications,
        announcePersonalRecords,
        publishWatch,
      ]) {
        const state = getState();
        if (signal.aborted || selectIsRestoring(state)) return;
        const wording = wordingOf(i18n, selectFormat(state, i18n), selectLanguage(state));
        await dispatch(publish(wording)).catch(crashReports.record);
      }
    });
