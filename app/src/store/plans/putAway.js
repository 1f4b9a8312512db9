import { idsOf, Refusal } from '@tercet/core';
import { partition } from 'es-toolkit';
import { selectToday } from '../device/selectors.js';
import { selectIsPremium } from '../premium/index.js';
import { selectAll } from '../records/selectors.js';
import { writeUndoable } from '../records/write.js';
import {
  selectFollowedPlan,
  selectFollowingFromToday,
  selectMarksAtChange,
  selectPlan,
} from '../training/index.js';
import { selectActivePlans, selectAsArchived } from './selectors.js';

/** Undo brings a plan back, and so needs a place for it. */
const makingRoom = change => async (dispatch, getState) => {
  const { undo } = await dispatch(writeUndoable(change));
  const activeCount = selectActivePlans(getState()).length;
  return {
    async undo() {
      const placeIsTaken = selectActivePlans(getState()).length > activeCount;
      if (placeIsTaken && !selectIsPremium(getState())) throw new Refusal('planLimit');
      await dispatch(undo);
    },
  };
};

export const archivePlans = planIds => async (dispatch, getState) => {
  const state = getState();
  const isFollowed = planIds.includes(selectFollowedPlan(state)?.id);
  const leaving = isFollowed && {
    following: selectFollowingFromToday(state, null),
    mark: selectMarksAtChange(state),
  };
  return dispatch(makingRoom({ put: { plan: selectAsArchived(state, planIds), ...leaving } }));
};

/** Recordings stay. If the plan was only chosen today, the one before it carries on. */
export const deletePlan = planId => async (dispatch, getState) => {
  const state = getState();
  const own = (kind, planIdOf = record => record.planId) =>
    selectAll(kind)(state).filter(record => planIdOf(record) === planId);
  const [fresh, lived] = partition(
    own('following'),
    ({ startDate }) => startDate >= selectToday(state),
  );
  const raceIds = [planId, ...idsOf(selectPlan(state, planId).tuneUps)];
  return dispatch(
    makingRoom({
      put: { following: lived.map(choice => ({ ...choice, planId: null, after: null })) },
      remove: {
        plan: [planId],
        following: idsOf(fresh),
        planChange: idsOf(own('planChange')),
        day: idsOf(own('day')),
        mark: idsOf(own('mark', mark => mark.session.planId)),
        raceResult: raceIds.filter(id => state.records.raceResult[id]),
      },
    }),
  );
};
