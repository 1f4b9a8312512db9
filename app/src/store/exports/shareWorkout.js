import { writeFitWorkout, writeZwiftWorkout } from '@tercet/core';
import { kebabCase } from 'es-toolkit';
import { sessionTitle } from '../../format/sessionTitle.js';
import { selectBlockDescriber, selectTargetContext } from '../zones/index.js';
import { shareBytes, shareText } from './share.js';

// A device takes one sport in a workout, so a brick leaves as one file for each leg.
function workoutOf(state, session, sport, i18n) {
  const describe = selectBlockDescriber(state, session, i18n);
  const title = sessionTitle(session, i18n.t);
  const isLeg = sport !== session.sport;
  return {
    ...session,
    sport,
    pool: selectTargetContext(state, session).pool,
    name: isLeg ? `${i18n.t(`sports.${sport}`)}: ${title}` : title,
    description: i18n.t(`workouts.${session.title}.purpose`),
    fileStem: `${session.date}-${kebabCase(isLeg ? `${session.title} ${sport}` : session.title)}`,
    blocks: session.blocks
      .filter(block => !isLeg || block.sport === sport)
      .map(block => {
        const { name, recoveryName, targets } = describe(block);
        const notes = targets.map(({ text }) => text).join(', ');
        return { ...block, name, recoveryName, notes, target: targets[0] };
      }),
  };
}

export const shareFitWorkout =
  (session, sport) =>
  (_dispatch, getState, { i18n, clock, sharing }) => {
    const workout = workoutOf(getState(), session, sport, i18n);
    const file = { name: `${workout.fileStem}.fit`, type: 'application/vnd.ant.fit' };
    return shareBytes(sharing, file, writeFitWorkout(workout, clock.now()));
  };

export const shareZwiftWorkout =
  session =>
  (_dispatch, getState, { i18n, sharing }) => {
    const workout = workoutOf(getState(), session, 'bike', i18n);
    const file = { name: `${workout.fileStem}.zwo`, type: 'application/octet-stream' };
    return shareText(
      sharing,
      file,
      writeZwiftWorkout(workout, selectTargetContext(getState(), session)),
    );
  };
