import { compact, zip } from 'es-toolkit';
import { useState } from 'react';
import { shownBlocks } from '../../format/shownBlocks.js';
import { effortWords, isPlainEasy } from '../../format/stepTexts.js';
import { sectionsOf } from '../../format/workoutOutline.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { FurtherDown, Group } from '../ui/index.js';
import { BlockSheet } from './BlockSheet.js';
import { PairedLines } from './PairedLines.js';
import { RaceFood } from './RaceFood.js';
import { useBlockTexts } from './useBlockTexts.js';
import { ZoneBadge } from './ZoneBadge.js';

function BlockRow({ zone, name, length, recovery, effort, targets, onPress }) {
  const details = compact([effort, recovery]);
  const words = targets.length > 2 ? details : [details.join(' · ')];
  const lines = zip(
    compact([length, name, ...words]),
    targets.map(({ text }) => text),
  );
  return (
    <PairedLines
      padded
      testID="block"
      leading={<ZoneBadge zone={zone} />}
      lines={lines}
      onPress={onPress}
    />
  );
}

function ExerciseRow({ name, length, recovery, onPress }) {
  return (
    <PairedLines
      padded
      testID="block"
      lines={zip(compact([name, recovery]), [length])}
      onPress={onPress}
    />
  );
}

/** Each block of a session with its length, zone, recovery and exact targets. */
export function WorkoutBlocks({ session }) {
  const t = useTranslate();
  const describe = useBlockTexts(session);
  const [explained, setExplained] = useState(null);
  const Line = session.sport === 'strength' ? ExerciseRow : BlockRow;

  const sections = sectionsOf(shownBlocks(session)).map(
    ({ sport, part, rounds, blocks }, position) => {
      const section = t(sport ? `sports.${sport}` : `session.parts.${part}`);
      return (
        <Group
          key={position}
          hint={position === 0 && t('glossary.stepHint')}
          label={rounds > 1 ? t('session.rounds', { section, rounds }) : section}
        >
          {blocks.map((block, index) => (
            <Line
              key={index}
              onPress={() => setExplained(block)}
              {...describe(block)}
              effort={!isPlainEasy(block) && effortWords(block, sport ?? session.sport, t)}
            />
          ))}
        </Group>
      );
    },
  );
  return (
    <>
      {sections[0]}
      <FurtherDown>
        {sections.slice(1)}
        <RaceFood session={session} />
      </FurtherDown>
      {explained && (
        <BlockSheet session={session} block={explained} onClose={() => setExplained(null)} />
      )}
    </>
  );
}
