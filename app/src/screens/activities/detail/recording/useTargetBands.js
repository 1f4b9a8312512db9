import { CHANNEL_OF_KIND, blockTargets, debriefSession } from '@tercet/core';
import { useSelector } from 'react-redux';
import { keyBlock } from '../../../../format/workoutOutline.js';
import { selectSessionOfActivity } from '../../../../store/training/index.js';
import { selectTargetContext } from '../../../../store/zones/index.js';

function bandsOf(session, context, activity, recording) {
  const { legs } = debriefSession({ ...session, activities: [activity] }, [recording], context);
  const leg = legs.find(each => each.activity);
  if (!leg) return [];
  const blocks = session.blocks.filter(block => (block.sport ?? leg.sport) === leg.sport);
  const stretches = leg.repeats?.filter(repeat => repeat.endS) ?? [
    { block: keyBlock({ ...session, blocks }) },
  ];
  return stretches.flatMap(({ block, startS, endS }) =>
    blockTargets(block, context).map(target => ({
      ...target,
      channel: CHANNEL_OF_KIND[target.kind],
      startS,
      endS,
    })),
  );
}

/**
 * The targets of the session that an activity counts for, each with its `channel`: over each repeat
 * where those were found, and else the main one over the whole. A club sets its own.
 */
export function useTargetBands(activity, recording) {
  const session = useSelector(state => selectSessionOfActivity(state, activity));
  const context = useSelector(state => session && selectTargetContext(state, session));
  return session && !session.regular ? bandsOf(session, context, activity, recording) : [];
}
