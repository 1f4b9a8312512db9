import { useNavigation } from '@react-navigation/native';
import { HOUR_S, RECOVERY_KINDS } from '@tercet/core';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Legend, LineChart } from '../../../components/charts/index.js';
import { useRecoveryWords } from '../../../components/debrief/RecoveryReadings.js';
import { MoonStar } from '../../../components/ui/icons.js';
import { Button, Figure, Segments, Stack, Text } from '../../../components/ui/index.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useTranslate } from '../../../hooks/useTranslate.js';
import { selectRecoveryAccess, selectRecoveryTrend } from '../../../store/recovery/index.js';
import { useColors } from '../../../theme/index.js';
import { ProgressCard } from '../ProgressCard.js';
import { useDateNames } from '../useDateNames.js';
import { useScrubbed } from '../useScrubbed.js';

function Trend({ kind, days }) {
  const t = useTranslate();
  const format = useFormat();
  const colors = useColors();
  const { dayName, dateAxis } = useDateNames();
  const { figureOf, remarkOn } = useRecoveryWords();
  const [day, scrubber] = useScrubbed(days, 'date', days.findLast(each => each.value).date);
  const figure = figureOf(kind, day.value);
  const plotted = field => point => point[field] / (kind === 'sleep' ? HOUR_S : 1);
  const lines = [
    {
      key: 'value',
      y: plotted('value'),
      color: colors.accentText,
      label: t(`recovery.trend.lines.${kind}`),
    },
    {
      key: 'limit',
      y: plotted('limit'),
      color: colors.warningText,
      label: t('recovery.trend.limit'),
      thin: true,
      dashed: true,
    },
  ];

  return (
    <>
      <Stack gap={4}>
        <Text variant="rowTitle">{dayName(day.date)}</Text>
        <Figure {...figure} />
        <Text variant="caption" tone={day.state === 'sign' ? 'warning' : 'second'}>
          {remarkOn(day)}
        </Text>
      </Stack>
      {days.length > 1 && (
        <>
          <LineChart
            label={lines[0].label}
            describe={() => `${dayName(day.date)}: ${figure.text}. ${remarkOn(day)}`}
            height={160}
            lines={lines}
            formatY={value => format.number(value, 1)}
            {...dateAxis(days)}
            {...scrubber}
          />
          <Legend items={lines} />
        </>
      )}
    </>
  );
}

function Trends() {
  const t = useTranslate();
  const [kind, setKind] = useState(RECOVERY_KINDS[0]);
  const days = useSelector(state => selectRecoveryTrend(state, kind));
  const options = RECOVERY_KINDS.map(value => ({
    value,
    label: t(`recovery.trend.kinds.${value}`),
  }));
  return (
    <>
      <Segments label={t('recovery.title')} options={options} value={kind} onChange={setKind} />
      {days.length ? (
        <Trend kind={kind} days={days} />
      ) : (
        <Text tone="second">{t('recovery.trend.empty')}</Text>
      )}
    </>
  );
}

export function RecoveryTrendCard() {
  const t = useTranslate();
  const navigation = useNavigation();
  const { isOn } = useSelector(selectRecoveryAccess);
  return (
    <ProgressCard
      testID="recovery-trend"
      icon={MoonStar}
      title={t('recovery.trend.title')}
      terms={RECOVERY_KINDS}
    >
      {isOn ? (
        <Trends />
      ) : (
        <>
          <Text tone="second">{t('recovery.trend.off')}</Text>
          <Button
            small
            variant="secondary"
            label={t('recovery.trend.setUp')}
            onPress={() => navigation.navigate('Connections')}
          />
        </>
      )}
    </ProgressCard>
  );
}
