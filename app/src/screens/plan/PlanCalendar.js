import { useNavigation } from '@react-navigation/native';
import { isRaceDay } from '@tercet/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { SeasonSummary } from '../../components/training/RaceSummaryCard.js';
import { WeekPager } from '../../components/training/WeekPager.js';
import { CalendarCog } from '../../components/ui/icons.js';
import {
  Button,
  FurtherDown,
  IconButton,
  Notice,
  Screen,
  ScreenHeader,
  Stack,
  Text,
} from '../../components/ui/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { useWaitingText } from '../../hooks/useWaitingText.js';
import { selectToday } from '../../store/device/selectors.js';
import { selectWeekTotal } from '../../store/progress/index.js';
import { selectFollowedPlan, selectSeasonWeeks } from '../../store/training/index.js';
import { GUTTER } from '../../theme/index.js';
import { PlanLinks } from './PlanLinks.js';
import { SeasonCard } from './SeasonCard.js';
import { useWeekDrag } from './week/useWeekDrag.js';
import { WeekDays } from './week/WeekDays.js';
import { WeekActions } from './WeekActions.js';

function Actions({ isElsewhere, onChoose }) {
  const t = useTranslate();
  const navigation = useNavigation();
  return (
    <>
      {isElsewhere && (
        <Button
          small
          variant="secondary"
          label={t('training.week.current')}
          onPress={() => onChoose(null)}
        />
      )}
      <IconButton
        icon={CalendarCog}
        label={t('training.links.EditSchedule.title')}
        onPress={() => navigation.navigate('EditSchedule')}
      />
    </>
  );
}

export function PlanCalendar({ plan }) {
  const t = useTranslate();
  const format = useFormat();
  const today = useSelector(selectToday);
  const isFollowed = useSelector(selectFollowedPlan)?.id === plan.id;
  const waitingText = useWaitingText(plan);
  const weeks = useSelector(state => selectSeasonWeeks(state, plan.id));
  const [chosenMonday, setChosenMonday] = useState(null);
  const { scroller, ...dragging } = useWeekDrag();

  const current = weeks.findLast(({ monday }) => monday <= today) ?? weeks[0];
  // Back on the present week, the calendar moves on with it.
  if (chosenMonday === current.monday) setChosenMonday(null);
  const week = weeks.find(({ monday }) => monday === chosenMonday) ?? current;
  const { doneS, plannedS } = useSelector(state =>
    isFollowed || plan.status === 'completed' ? selectWeekTotal(state, week.monday) : week,
  );
  const volume = t(week.monday > today ? 'training.week.planned' : 'training.week.progress', {
    done: format.hours(doneS).value,
    planned: format.hours(plannedS).text,
  });
  const isElsewhere = week !== current;
  const actions = isFollowed && <Actions isElsewhere={isElsewhere} onChoose={setChosenMonday} />;

  return (
    <Screen scroll={false} actions={actions}>
      <Animated.ScrollView ref={scroller} testID="plan" contentContainerStyle={styles.content}>
        <ScreenHeader title={t('training.plan.title')} actions={actions} />
        {plan.status === 'completed' ? (
          <SeasonSummary plan={plan} />
        ) : (
          !isFollowed && <Notice message={waitingText ?? t('training.plan.readOnly')} />
        )}
        <SeasonCard plan={plan} weeks={weeks} week={week} onChange={setChosenMonday} />
        <Stack gap={8}>
          <WeekPager
            monday={week.monday}
            first={weeks[0].monday}
            last={weeks.at(-1).monday}
            detail={doneS + plannedS > 0 ? volume : t('training.week.noSession')}
            onChange={setChosenMonday}
          />
          {isFollowed && week.monday >= current.monday && !isRaceDay(plan, today) && (
            <WeekActions plan={plan} monday={week.monday} />
          )}
          <WeekDays plan={plan} isFollowed={isFollowed} week={week} {...dragging} />
          {isFollowed && (
            <Text variant="caption" tone="second" center>
              {t('training.plan.dragHint')}
            </Text>
          )}
        </Stack>
        <FurtherDown>{isFollowed && <PlanLinks plan={plan} />}</FurtherDown>
      </Animated.ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: GUTTER, padding: GUTTER, paddingBottom: 2 * GUTTER },
});
