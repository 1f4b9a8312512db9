// A visit is `{openedOn, seenOn, seenIds}`: the date on which the app last ran, the date on which it
// was last on screen, and once it has left the screen, that day's sessions as they were then.
import { isEqual } from 'es-toolkit';
import { selectToday } from '../device/selectors.js';
import { selectIsRestoring } from '../sync/selectors.js';

const NEVER = {};

export const selectIsLooking = state => state.device.isOnScreen && !selectIsRestoring(state);

/** Once a clock that fell back has caught up, the visit that it fell from was the last real one. */
export function selectLastVisit(state) {
  const { visit = NEVER, clockFellFrom } = state.local;
  return clockFellFrom?.openedOn <= selectToday(state) ? clockFellFrom : visit;
}

function sightOf(state, idsDueToday) {
  const today = selectToday(state);
  if (selectIsLooking(state)) return { seenOn: today };
  const { seenOn, seenIds = seenOn === today ? idsDueToday(state) : null } = selectLastVisit(state);
  return seenOn <= today && { seenOn, seenIds };
}

/** A clock that fell back was right to, once a day has been lived by it. */
function fallOf(state, hasLivedADay) {
  const { visit = NEVER, clockFellFrom } = state.local;
  const earlier = hasLivedADay ? [visit] : [visit, clockFellFrom];
  return earlier.find(each => each?.openedOn > selectToday(state)) ?? null;
}

/** The local values that note this visit, unless they are stored already. */
export function visitsToStore(state, { idsDueToday, hasLivedADay }) {
  const visit = { openedOn: selectToday(state), ...sightOf(state, idsDueToday) };
  if (isEqual(visit, state.local.visit)) return undefined;
  return { visit, clockFellFrom: fallOf(state, hasLivedADay) };
}
