import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { Figure, Stack, Text } from '../ui/index.js';

/** `figureOf(kind, value)`, and `remarkOn(reading)`, which sets it against the athlete's usual. */
export function useRecoveryWords() {
  const t = useTranslate();
  const format = useFormat();
  const milliseconds = value => ({
    value,
    unit: t('recovery.ms'),
    text: `${value}\u00a0${t('recovery.ms')}`,
  });
  const figures = {
    hrv: value => milliseconds(format.number(value)),
    restingHr: format.heartRate,
    sleep: format.hours,
  };
  const figureOf = (kind, value) =>
    value ? figures[kind](value) : { value: format.number(), text: format.number() };
  const remarkOn = ({ kind, state, usual }) =>
    t(`recovery.remarks.${state === 'sign' ? kind : state}`, { usual: figureOf(kind, usual).text });
  return { figureOf, remarkOn };
}

export function RecoveryReadings({ readings }) {
  const t = useTranslate();
  const { figureOf, remarkOn } = useRecoveryWords();
  return (
    <Stack gap={10} testID="recovery-readings">
      {readings.map(reading => {
        const { kind, value, state } = reading;
        return (
          <Stack key={kind} row accessible>
            <Stack grow gap={0}>
              <Text variant="rowTitle">{t(`recovery.kinds.${kind}`)}</Text>
              <Text variant="caption" tone={state === 'sign' ? 'warning' : 'second'}>
                {remarkOn(reading)}
              </Text>
            </Stack>
            <Figure
              size="small"
              tone={state === 'sign' ? 'warning' : 'main'}
              {...figureOf(kind, value)}
            />
          </Stack>
        );
      })}
    </Stack>
  );
}
