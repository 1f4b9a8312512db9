import { limitAsync } from 'es-toolkit';
import { selectWording } from '../device/selectors.js';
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
        await dispatch(publish(selectWording(state, i18n))).catch(crashReports.record);
      }
    });
