import { clamp } from 'es-toolkit';
import { useTranslate } from '../../hooks/useTranslate.js';
import { Figure } from './Figure.js';
import { IconButton } from './IconButton.js';
import { Minus, Plus } from './icons.js';
import { Stack } from './Stack.js';

/** `figure` is the `{value, unit}` to show, where that isn't the plain number. */
export function Stepper({ label, value, onChange, min, max, step = 1, figure = { value }, size }) {
  const t = useTranslate();
  const move = by => onChange(clamp(value + by, min, max));
  return (
    <Stack row gap={8}>
      <Stack grow aria-live="polite">
        <Figure label={label} size={size} {...figure} />
      </Stack>
      <IconButton
        repeats
        icon={Minus}
        label={t('common.less', { label })}
        disabled={value <= min}
        onPress={() => move(-step)}
      />
      <IconButton
        repeats
        icon={Plus}
        label={t('common.more', { label })}
        disabled={value >= max}
        onPress={() => move(step)}
      />
    </Stack>
  );
}
