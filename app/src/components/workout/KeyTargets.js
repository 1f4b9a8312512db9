import { sessionDistanceM, sportSeconds, sportsOfSession } from '@tercet/core';
import { useSelector } from 'react-redux';
import { shownBlocks } from '../../format/shownBlocks.js';
import { effortWords, isPlainEasy } from '../../format/stepTexts.js';
import { poolUnitOf } from '../../format/zoneFigures.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectTargetContext } from '../../store/zones/index.js';
import { Figure, FigureRow, Stack, Text } from '../ui/index.js';
import { keyBlock } from '../../format/workoutOutline.js';
import { useBlockTexts } from './useBlockTexts.js';

const BIG_FIGURES = 3;

/** Says where the week asks for more or less than the group does. */
function RegularLength({ session }) {
  const t = useTranslate();
  const format = useFormat();
  const usualS = session.regular.durationS;
  const extraS = sportSeconds(session, sportsOfSession(session)[0]) - usualS;
  const lengths = {
    usual: format.duration(usualS).text,
    gap: format.duration(Math.abs(extraS)).text,
  };
  return (
    extraS !== 0 && (
      <Text variant="caption">
        {t(extraS > 0 ? 'regulars.longer' : 'regulars.shorter', lengths)}
      </Text>
    )
  );
}

/** A session at a glance: its length and the targets of the block that it is about. */
export function KeyTargets({ session }) {
  const t = useTranslate();
  const format = useFormat();
  const poolUnit = useSelector(state => poolUnitOf(selectTargetContext(state, session)));
  const block = keyBlock({ ...session, blocks: shownBlocks(session) });
  const { name, length, targets } = useBlockTexts(session)(block);

  const figures = [
    { kind: 'time', ...format.duration(session.plannedDurationS) },
    session.sport === 'swim' &&
      !session.regular && {
        kind: 'distance',
        ...format.distance(sessionDistanceM(session), 'swim', poolUnit),
      },
    ...targets,
  ].filter(Boolean);
  const remarks = [
    session.intensity === 'easy' || session.regular ? block.zone : length,
    ...(isPlainEasy(block) ? [] : [name]),
    ...figures.slice(BIG_FIGURES).map(({ text }) => text),
  ];
  const estimated = targets
    .filter(target => target.estimated)
    .map(({ kind }) => t(`zones.measures.${kind}`));

  return (
    <Stack gap={8} testID="key-targets">
      <FigureRow>
        {figures.slice(0, BIG_FIGURES).map(({ kind, value, unit }) => (
          <Figure
            key={kind}
            size="small"
            label={t(`session.figures.${kind}`, { unit })}
            value={value}
          />
        ))}
      </FigureRow>
      {session.sport !== 'strength' && (
        <Text variant="caption" tone="second">
          <Text variant="rowTitle">{effortWords(block, block.sport ?? session.sport, t)}</Text>
          {` · ${remarks.join(' · ')}`}
        </Text>
      )}
      {session.regular && <RegularLength session={session} />}
      {estimated.length > 0 && (
        <Text variant="caption" tone="warning">
          {t('zones.estimatedTargets', { measures: estimated.join(', ') })}
        </Text>
      )}
    </Stack>
  );
}
