import { addDays } from '@tercet/core';
import { kebabCase, uniq } from 'es-toolkit';
import { sessionTitle, textsOf } from '../../format/sessionTitle.js';
import { shownBlocks } from '../../format/shownBlocks.js';
import { effortWords } from '../../format/stepTexts.js';
import { selectToday } from '../device/selectors.js';
import { selectSessionsBetween } from '../training/index.js';
import { selectBlockDescriber, selectTargetContext } from '../zones/index.js';

/** An Apple Watch has one line for a step: its drill, or else how it should feel. */
function watchNameOf(block, sport, { name, targets: [target] }, t) {
  const words = block.label ? name : effortWords(block, sport, t);
  return target.estimated && sport !== 'swim' ? t('watch.estimated', { step: words }) : words;
}

// A device takes one sport in a workout, so a brick leaves as one file for each leg.
export function workoutOf(state, session, sport, i18n) {
  const describe = selectBlockDescriber(state, session, i18n);
  const title = sessionTitle(session, i18n.t);
  const isLeg = sport !== session.sport;
  return {
    ...session,
    sport,
    pool: selectTargetContext(state, session).pool,
    name: isLeg ? `${i18n.t(`sports.${sport}`)}: ${title}` : title,
    description: i18n.t(`${textsOf(session)}.purpose`),
    fileStem: `${session.date}-${kebabCase(isLeg ? `${session.title} ${sport}` : session.title)}`,
    blocks: shownBlocks(session)
      .filter(block => !isLeg || block.sport === sport)
      .map(block => {
        const { name, recoveryName, targets } = describe(block);
        const notes = targets.map(({ text }) => text).join(', ');
        return {
          ...block,
          name,
          recoveryName,
          notes,
          watchName: watchNameOf(block, sport, describe(block), i18n.t),
          target: targets[0],
        };
      }),
  };
}

/** What is still to do in the seven days from today. */
export const comingWorkouts = (state, i18n) =>
  selectSessionsBetween(state, selectToday(state), addDays(selectToday(state), 6))
    .filter(({ status }) => status === 'planned')
    .flatMap(session =>
      uniq(session.blocks.map(block => block.sport ?? session.sport)).map(sport =>
        workoutOf(state, session, sport, i18n),
      ),
    );
