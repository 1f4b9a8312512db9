import { isEqual } from 'es-toolkit';
import { signedOutTimeline, widgetTimeline } from '../../widget/timeline.js';
import { selectUser } from '../account/selectors.js';
import { selectToday } from '../device/selectors.js';
import { selectSeasonPlans } from '../plans/index.js';
import { selectWeekTotal } from '../progress/index.js';
import { selectKindOfOpenDay, selectSessionsOn, selectTimeOffOn } from '../training/index.js';
import { lastHanded } from './lastHanded.js';

const trainingOf = state => ({
  today: selectToday(state),
  plans: selectSeasonPlans(state),
  kindOfDay: (plan, date) => selectKindOfOpenDay(state, plan, date),
  sessionsOn: date => selectSessionsOn(state, date),
  weekOn: monday => selectWeekTotal(state, monday),
  isTimeOff: date => Boolean(selectTimeOffOn(state, date)),
});

export const publishWidget =
  wording =>
  async (dispatch, getState, { widget }) => {
    const state = getState();
    const timeline = selectUser(state)
      ? widgetTimeline(trainingOf(state), wording)
      : signedOutTimeline(wording.t);
    // iOS rations how often a widget may be redrawn.
    if (isEqual(timeline, lastHanded(getState).timeline)) return;
    await widget.publish(timeline);
    lastHanded(getState).timeline = timeline;
  };
