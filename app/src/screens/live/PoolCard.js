import { POOL_LENGTHS_M, goToStep, sessionDistanceM } from '@tercet/core';
import { compact } from 'es-toolkit';
import { Fragment, useState } from 'react';
import { useSelector } from 'react-redux';
import { CircleQuestionMark } from '../../components/ui/icons.js';
import { IconButton, Stack, Text, Touchable } from '../../components/ui/index.js';
import { BlockSheet } from '../../components/workout/BlockSheet.js';
import { useBlockTexts } from '../../components/workout/index.js';
import { sessionTitle } from '../../format/sessionTitle.js';
import { effortWords } from '../../format/stepTexts.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { pressTimer } from '../../store/live/index.js';
import { selectTargetContext } from '../../store/zones/index.js';
import { RADIUS, themedStyles, useColors } from '../../theme/index.js';

// Set large already, to be read from the water.
const LARGEST_SCALE = { count: 1.1, words: 1.5 };

function PoolSet({ session, block, lengths, isCurrent, onPress, onExplain }) {
  const t = useTranslate();
  const format = useFormat();
  const styles = useStyles();
  const { name, recovery, targets } = useBlockTexts(session)(block);
  const pace = targets.find(({ kind }) => kind === 'swim');
  // A pool's clock times the repeat, not each hundred.
  const times =
    pace && [pace.high, pace.low].map(mps => ({ value: format.clock(block.distanceM / mps) }));
  const once = t('live.lengths', { count: lengths });
  const clockwork = compact([
    times &&
      t(pace.estimated ? 'live.inAbout' : 'live.inTime', { time: format.range(...times).value }),
    recovery,
  ]);

  return (
    <Stack
      row
      gap={0}
      testID="pool-set"
      style={[
        styles.set,
        isCurrent && styles.current,
        { borderLeftColor: useColors().zone[block.zone] },
      ]}
    >
      <Touchable role="radio" aria-checked={isCurrent} onPress={onPress} style={styles.words}>
        <Text variant="figure" maxFontSizeMultiplier={LARGEST_SCALE.count}>
          {block.repeat > 1 ? `${block.repeat} × ${once}` : once}
        </Text>
        <Text variant="section" role={undefined} maxFontSizeMultiplier={LARGEST_SCALE.words}>
          {block.label ? name : effortWords(block, session.sport, t)}
        </Text>
        {clockwork.length > 0 && (
          <Text
            variant="section"
            role={undefined}
            maxFontSizeMultiplier={LARGEST_SCALE.words}
            tone="second"
          >
            {clockwork.join(' · ')}
          </Text>
        )}
      </Touchable>
      <IconButton
        icon={CircleQuestionMark}
        label={t('live.explain')}
        onPress={onExplain}
        style={styles.help}
      />
    </Stack>
  );
}

/** A swim to be read from the water. A tap on a set keeps the swimmer's place. */
export function PoolCard({ session, place }) {
  const t = useTranslate();
  const run = useRun();
  const pool = useSelector(state => selectTargetContext(state, session).pool) ?? '25m';
  const [explained, setExplained] = useState(null);
  const lengthsOf = distanceM => Math.round(distanceM / POOL_LENGTHS_M[pool]);
  const { blocks } = session;

  return (
    <>
      <Stack gap={2}>
        <Text variant="sheetTitle">{sessionTitle(session, t)}</Text>
        <Text variant="button" tone="second">
          {t('live.poolTotal', {
            lengths: lengthsOf(sessionDistanceM(session)),
            pool: pool.replace(/\d+/, '$&\u00a0'),
          })}
        </Text>
      </Stack>
      <Stack gap={8} role="radiogroup" aria-label={t('live.place')}>
        {blocks.map((block, index) => (
          <Fragment key={index}>
            {block.part !== blocks[index - 1]?.part && (
              <Text variant="label" tone="second">
                {t(`session.parts.${block.part}`)}
              </Text>
            )}
            <PoolSet
              session={session}
              block={block}
              lengths={lengthsOf(block.distanceM)}
              isCurrent={index === place}
              onPress={() => run(pressTimer((timer, nowMs) => goToStep(timer, nowMs, index)))}
              onExplain={() => setExplained(block)}
            />
          </Fragment>
        ))}
      </Stack>
      {explained && (
        <BlockSheet dark session={session} block={explained} onClose={() => setExplained(null)} />
      )}
    </>
  );
}

const useStyles = themedStyles(colors => ({
  set: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderLeftWidth: 6,
    backgroundColor: colors.card,
  },
  current: {
    backgroundColor: colors.inset,
    outlineWidth: 2,
    outlineStyle: 'solid',
    outlineColor: colors.accentText,
  },
  words: { flex: 1, paddingVertical: 10, paddingLeft: 12 },
  help: { backgroundColor: 'transparent' },
}));
