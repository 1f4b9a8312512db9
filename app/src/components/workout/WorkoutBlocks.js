import { compact, zip } from 'es-toolkit';
import { sectionsOf } from '../../format/workoutOutline.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { BelowFold, Group } from '../ui/index.js';
import { PairedLines } from './PairedLines.js';
import { useBlockTexts } from './useBlockTexts.js';
import { ZoneBadge } from './ZoneBadge.js';

function BlockRow({ zone, name, length, recovery, targets }) {
  const details = compact([name, recovery]);
  const words = targets.length > 1 ? details : [details.join(' · ')];
  const lines = zip(
    [length, ...words],
    targets.map(({ text }) => text),
  );
  return <PairedLines padded testID="block" leading={<ZoneBadge zone={zone} />} lines={lines} />;
}

function ExerciseRow({ name, length, recovery }) {
  return <PairedLines padded testID="block" lines={zip(compact([name, recovery]), [length])} />;
}

/** Each block of a session with its length, zone, recovery and exact targets. */
export function WorkoutBlocks({ session }) {
  const t = useTranslate();
  const describe = useBlockTexts(session);
  const Line = session.sport === 'strength' ? ExerciseRow : BlockRow;

  const sections = sectionsOf(session.blocks).map(({ sport, part, rounds, blocks }, position) => {
    const section = t(sport ? `sports.${sport}` : `session.parts.${part}`);
    return (
      <Group key={position} label={rounds > 1 ? t('session.rounds', { section, rounds }) : section}>
        {blocks.map((block, index) => (
          <Line key={index} {...describe(block)} />
        ))}
      </Group>
    );
  });
  return <BelowFold after={1}>{sections}</BelowFold>;
}
