import { useState } from 'react';
import { useStore } from 'react-redux';
import { sessionTitle } from '../../format/sessionTitle.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectSwaps } from '../../store/training/index.js';
import { useColors } from '../../theme/index.js';
import { OptionCard, Sheet, SPORT_ICONS, Stack } from '../ui/index.js';
import { PlacingPreview } from './PlacingPreview.js';

export function SwapSheet({ session, onClose }) {
  const t = useTranslate();
  const format = useFormat();
  const colors = useColors();
  const store = useStore();
  const [swaps] = useState(() => selectSwaps(store.getState(), session));
  const [chosen, setChosen] = useState(swaps[0]);
  const lineOf = workout =>
    [
      sessionTitle(workout, t),
      format.duration(workout.plannedDurationS).text,
      t(`intensities.${workout.intensity}`),
    ].join(' · ');

  return (
    <Sheet label={sessionTitle(session, t)} title={t('swap.title')} onClose={onClose}>
      <Stack gap={8} role="radiogroup" aria-label={t('swap.title')}>
        {swaps.map(swap => (
          <OptionCard
            key={swap.way}
            icon={SPORT_ICONS[swap.workout.sport]}
            tint={colors.sport[swap.workout.sport]}
            title={t(`swap.ways.${swap.way}`, { context: swap.workout.sport })}
            detail={lineOf(swap.workout)}
            chosen={swap === chosen}
            onPress={() => setChosen(swap)}
          />
        ))}
      </Stack>
      <PlacingPreview
        placing={chosen}
        label={t('swap.confirm')}
        toast={t('swap.done')}
        onSaved={onClose}
      />
    </Sheet>
  );
}
