import { useNavigation } from '@react-navigation/native';
import { HOUR_S, MINUTE_S, mondayOf } from '@tercet/core';
import { maxBy } from 'es-toolkit';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useFormat } from '../../hooks/useFormat.js';
import { useNewPlan } from '../../hooks/useNewPlan.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectToday } from '../../store/device/selectors.js';
import { selectFollowedPlan, selectReadiness } from '../../store/training/index.js';
import { useColors } from '../../theme/index.js';
import { BarChart, Legend } from '../charts/index.js';
import { Flag } from '../ui/icons.js';
import { Button, Card, CardHeader, Pill, Segments, Stack, Text } from '../ui/index.js';
import { VERDICT_TONES, readinessTexts } from './readinessTexts.js';

const gravity = ({ verdict }) => Object.keys(VERDICT_TONES).indexOf(verdict);

function Verdict({ readiness }) {
  const t = useTranslate();
  const { sport, verdict } = readiness;
  const { figures, step } = readinessTexts(readiness, { t, format: useFormat() });
  return (
    <Stack accessible gap={4} testID={`readiness-${sport}`}>
      <Stack row wrap gap={4} justify="space-between">
        <Text variant="section">{t(`sports.${sport}`)}</Text>
        <Pill tone={VERDICT_TONES[verdict]} label={t(`readiness.verdicts.${verdict}`)} />
      </Stack>
      <Text>{figures}</Text>
      <Text variant="caption" tone="second">
        {step}
      </Text>
    </Stack>
  );
}

function LongSessions({ readiness: { sport, weeks, neededS } }) {
  const t = useTranslate();
  const format = useFormat();
  const colors = useColors();
  const [monday, setMonday] = useState(mondayOf(useSelector(selectToday)));
  const selected = Math.max(
    weeks.findIndex(week => week.monday === monday),
    0,
  );
  const { doneS, plannedS } = weeks[selected];
  const length = seconds => (seconds ? format.duration(seconds).text : undefined);
  // So that the axis has round figures.
  const unitS = weeks.some(week => Math.max(week.doneS, week.plannedS, neededS) > 1.25 * HOUR_S)
    ? HOUR_S
    : MINUTE_S;
  const weekName = t('readiness.week', { date: format.date(weeks[selected].monday, 'short') });
  return (
    <>
      <Text variant="label" tone="second">
        {t('readiness.chart')}
      </Text>
      <BarChart
        label={t('readiness.chart')}
        describe={() => `${weekName}: ${format.duration(Math.max(doneS, plannedS)).text}`}
        height={150}
        bars={weeks}
        parts={[{ key: sport, y: week => week.doneS / unitS, color: colors.sport[sport] }]}
        target={week => week.plannedS / unitS}
        goal={neededS / unitS}
        formatX={week => format.date(week.monday, 'short')}
        formatY={units => format.hours(units * unitS).value}
        selected={selected}
        onSelect={index => setMonday(weeks[index].monday)}
      />
      <Text variant="rowTitle">{weekName}</Text>
      <Legend
        items={[
          { label: t('statuses.done'), color: colors.sport[sport], value: length(doneS) },
          { label: t('statuses.planned'), color: colors.track, value: length(plannedS) },
          { label: t('readiness.needed'), color: colors.text, value: length(neededS) },
        ]}
      />
    </>
  );
}

function WaysOut() {
  const t = useTranslate();
  const { navigate } = useNavigation();
  const newPlan = useNewPlan();
  return (
    <Stack row wrap gap={8}>
      <Button
        small
        grow
        variant="inverse"
        label={t('readiness.postpone')}
        onPress={() => navigate('EditSchedule', { isAboutRace: true })}
      />
      <Button small grow variant="secondary" label={t('readiness.shorter')} onPress={newPlan} />
    </Stack>
  );
}

/** Nothing, unless a plan is followed. */
export function ReadinessCard() {
  const t = useTranslate();
  const { accent } = useColors();
  const sports = useSelector(state => selectReadiness(state, selectFollowedPlan(state)?.id));
  const [chosen, setChosen] = useState();
  if (!sports.length) return null;

  const weakest = maxBy(sports, gravity);
  const charted = sports.find(({ sport }) => sport === chosen) ?? weakest;
  return (
    <Card testID="readiness" tint={accent}>
      <CardHeader icon={Flag} label={t('readiness.title')} />
      {sports.map(each => (
        <Verdict key={each.sport} readiness={each} />
      ))}
      {weakest.verdict === 'atRisk' && <WaysOut />}
      {sports.length > 1 && (
        <Segments
          label={t('readiness.title')}
          options={sports.map(({ sport }) => ({ value: sport, label: t(`sports.${sport}`) }))}
          value={charted.sport}
          onChange={setChosen}
        />
      )}
      <LongSessions readiness={charted} />
    </Card>
  );
}
