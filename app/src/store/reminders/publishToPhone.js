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
        // A month of days asks for the same few texts again and again.
        const t = weakMapMemoize(i18n.getFixedT(selectLanguage(state)));
        await dispatch(publish({ t, format: selectFormat(state, i18n) })).catch(
          crashReports.record,
        );
      }
    });
