import { sportsOfPlan } from '@tercet/core';
import { useSelector } from 'react-redux';
import { useConnect } from '../../hooks/useConnect.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectHabits } from '../../store/onboarding/index.js';
import { useColors } from '../../theme/index.js';
import { ProblemNotice } from '../connections/ProblemNotice.js';
import { useProvider } from '../connections/useProvider.js';
import { Working } from '../connections/Working.js';
import { CalendarClock } from '../ui/icons.js';
import { Button, Card, CardHeader, Figure, FigureGrid, Stack, Text } from '../ui/index.js';
import { LONGEST_FIELDS, longestFigure } from './longestFigure.js';

function Findings({ goal, found: { weeklyHours, longestRecent } }) {
  const t = useTranslate();
  const format = useFormat();
  const sports = sportsOfPlan(goal).filter(sport => longestRecent[LONGEST_FIELDS[sport]]);
  return (
    <FigureGrid columns={2}>
      <Figure
        size="small"
        label={t('goal.weeklyHours')}
        value={format.number(weeklyHours, 1)}
        unit={t('units.h')}
      />
      {sports.map(sport => (
        <Figure
          key={sport}
          size="small"
          label={t(`onboarding.preview.longest.${sport}`)}
          {...longestFigure(format, goal, sport, longestRecent[LONGEST_FIELDS[sport]])}
        />
      ))}
    </FigureGrid>
  );
}

/**
 * Offers to connect a provider, and shows what the last weeks say as soon as any have arrived.
 * `children(habits)` gives what the athlete can do then; `habits` is null before.
 */
export function HistoryCard({ goal, children }) {
  const t = useTranslate();
  const connect = useConnect();
  const { accent } = useColors();
  const habits = useSelector(selectHabits);
  const providers = [useProvider('health'), useProvider('strava')].filter(each => !each.isAbsent);
  const working = providers.filter(({ isOn, problem }) => isOn && !problem);
  const isReading = working.some(({ hasHistory }) => !hasHistory);
  const offered = habits ? [] : providers.filter(({ isOn }) => !isOn);

  return (
    <Card tint={accent} testID="history">
      <CardHeader icon={CalendarClock} label={t('history.title')} />
      {habits ? (
        <>
          <Text tone="second">{t('history.found', { count: habits.count })}</Text>
          <Findings goal={goal} found={habits.goal} />
        </>
      ) : (
        <>
          {isReading ? (
            <Working title={t('history.reading')} detail={t('history.readingDetail')} />
          ) : (
            <Text>{working.length ? t('history.tooLittle') : t('history.offer')}</Text>
          )}
          {providers.map(
            each =>
              each.problem && (
                <ProblemNotice key={each.id} provider={each} problem={each.problem} />
              ),
          )}
        </>
      )}
      {offered.length > 0 && (
        <Stack row wrap gap={8}>
          {offered.map(({ id, name, icon }) => (
            <Button
              key={id}
              small
              grow
              variant="secondary"
              icon={icon}
              label={name}
              aria-label={t('history.connect', { name })}
              onPress={() => connect(id)}
            />
          ))}
        </Stack>
      )}
      {children(habits)}
    </Card>
  );
}
