import { addDays, datesBetween } from '@tercet/core';
import { maxBy } from 'es-toolkit';
import { useState } from 'react';
import { Segments, SportTile, Stack, Text } from '../../components/ui/index.js';
import { sessionTitle } from '../../format/sessionTitle.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { RADIUS, themedStyles } from '../../theme/index.js';

// Seven columns leave little room to grow.
const TEXT_SCALE = 1.1;

function Day({ date, sessions }) {
  const t = useTranslate();
  const format = useFormat();
  const spoken = sessions.map(
    each =>
      `${t(`sports.${each.sport}`)}, ${sessionTitle(each, t)}, ${format.duration(each.plannedDurationS).text}`,
  );
  return (
    <Stack
      grow
      gap={6}
      align="center"
      accessible
      role="img"
      aria-label={`${format.date(date, 'weekday')}: ${spoken.join('; ') || t('tuneUps.dayOff')}`}
      style={useStyles().day}
    >
      <Text variant="label" tone="second" maxFontSizeMultiplier={TEXT_SCALE}>
        {format.date(date, 'weekday').slice(0, 2)}
      </Text>
      {sessions.map(({ id, sport, plannedDurationS }) => (
        <Stack key={id} gap={2} align="center">
          <SportTile sport={sport} size={28} />
          <Text variant="caption" maxFontSizeMultiplier={TEXT_SCALE}>
            {format.hours(plannedDurationS).value}
          </Text>
        </Stack>
      ))}
    </Stack>
  );
}

/** The plan's first week or its biggest, day by day. */
export function SampleWeek({ weeks, sessions }) {
  const t = useTranslate();
  const format = useFormat();
  const [shown, setShown] = useState('start');
  const { monday } =
    shown === 'start'
      ? weeks.find(week => week.number === 1)
      : maxBy(weeks, week => week.durationS);
  const options = ['start', 'peak'].map(value => ({
    value,
    label: t(`onboarding.preview.${value}`),
  }));
  return (
    <Stack gap={8} testID="sample-week">
      <Segments
        label={t('onboarding.preview.sampleWeek')}
        options={options}
        value={shown}
        onChange={setShown}
      />
      <Text variant="label" tone="second">
        {format.week(monday)}
      </Text>
      <Stack row gap={3} align="stretch">
        {datesBetween(monday, addDays(monday, 6)).map(date => (
          <Day key={date} date={date} sessions={sessions.filter(each => each.date === date)} />
        ))}
      </Stack>
    </Stack>
  );
}

const useStyles = themedStyles(colors => ({
  day: { paddingVertical: 8, borderRadius: RADIUS.row, backgroundColor: colors.inset },
}));
