import { addListener } from '@reduxjs/toolkit';
import { addDays, idsOf } from '@tercet/core';
import { debounce, union } from 'es-toolkit';
import { selectUser } from '../account/selectors.js';
import { deviceChanged, screenRequested } from '../device/deviceSlice.js';
import { selectToday } from '../device/selectors.js';
import { selectIsHistoryArriving } from '../imports/index.js';
import { selectIsRestoring } from '../sync/index.js';
import { readNotificationId } from './notificationIds.js';
import { phoneReducer } from './phoneSlice.js';
import { publishToPhone } from './publishToPhone.js';

// Long enough for the screen to answer a tap first.
const SETTLE_MS = 150;
const RECENT_DAYS = 56;

/** Ten years arrive in dozens of writes, and are worth publishing once, at the end. */
function isOldHistory({ payload }, state) {
  const ids = union(idsOf(payload?.put?.source), idsOf(payload?.put?.sourceDetail));
  const isOld = id =>
    state.records.source[id]?.localDate < addDays(selectToday(state), -RECENT_DAYS);
  return ids.length > 1 && ids.every(isOld) && selectIsHistoryArriving(state);
}

const endsHistory = (state, previous) =>
  state.local !== previous.local &&
  selectIsHistoryArriving(previous) &&
  !selectIsHistoryArriving(state);

export const reducers = { phone: phoneReducer };

export const catchUp = publishToPhone;

export const watch =
  () =>
  (dispatch, getState, { notifier, widget, signal }) => {
    // A signed-out store never catches up, yet must clear what the last account left behind.
    if (!selectUser(getState())) dispatch(publishToPhone());

    const stops = [
      notifier.subscribe(id => dispatch(screenRequested(readNotificationId(id).screen))),
      widget.subscribe(() => dispatch(screenRequested({ tab: 'Today' }))),
      dispatch(
        addListener({
          predicate: (action, state, previous) =>
            // Back from the system's settings, a new permission must not wait for the server.
            deviceChanged.match(action) ||
            (state.records !== previous.records && !isOldHistory(action, state)) ||
            endsHistory(state, previous) ||
            selectIsRestoring(state) !== selectIsRestoring(previous),
          effect: debounce(() => dispatch(publishToPhone()), SETTLE_MS, { signal }),
        }),
      ),
    ];
    return () => stops.forEach(stop => stop());
  };
