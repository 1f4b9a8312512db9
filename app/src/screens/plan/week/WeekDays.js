import { addDays, datesBetween, isRaceDay, weekdayOf } from '@tercet/core';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Stack } from '../../../components/ui/index.js';
import { selectToday } from '../../../store/device/selectors.js';
import { selectOutings } from '../../../store/progress/index.js';
import { DayRow } from './DayRow.js';
import { WeekStrip } from './WeekStrip.js';

const NONE = [];

const isPartOf = (sessions, outing) =>
  sessions.some(
    ({ id, activities }) =>
      id === outing.session?.id || activities.some(activity => activity.id === outing.id),
  );

const daysOf = (plan, monday, sessions, outings, today) =>
  datesBetween(monday, addDays(monday, 6)).map(date => {
    const own = sessions.filter(session => session.date === date);
    const extras = outings.filter(each => each.localDate === date && !isPartOf(sessions, each));
    return {
      date,
      // Days and cards are keyed by position, so a change of week updates them instead of mounting.
      weekday: weekdayOf(date),
      number: Number(date.slice(-2)),
      sessions: own,
      extras: extras.reverse(),
      isToday: date === today,
      isRaceDay: isRaceDay(plan, date),
      isInPlan: own.length + extras.length > 0 || (plan.startDate <= date && date <= plan.raceDate),
    };
  });

export function WeekDays({ plan, isFollowed, week, drag, dragged, hovered }) {
  const today = useSelector(selectToday);
  const { monday, sessions } = week;
  const outings = useSelector(state =>
    isFollowed || plan.status === 'completed'
      ? selectOutings(state, monday, addDays(monday, 6))
      : NONE,
  );
  const days = daysOf(plan, monday, sessions, outings, today);
  // A dropped card lies on its new day while the move is confirmed and saved.
  const landed = session =>
    session.id === dragged.id ? { ...session, date: dragged.droppedOn } : session;
  const rows = dragged?.droppedOn
    ? daysOf(plan, monday, sessions.map(landed), outings, today)
    : days;
  const verdictOn = date => (dragged && date && date !== dragged.date ? dragged.judge(date) : null);

  return (
    <Stack gap={8}>
      <WeekStrip days={days} onPress={drag.showDay} />
      <View>
        {rows
          .filter(day => day.isInPlan)
          .map(day => (
            <DayRow
              key={day.weekday}
              plan={plan}
              isFollowed={isFollowed}
              day={day}
              drag={drag}
              verdict={verdictOn(day.date)}
              isHovered={day.date === hovered}
              lifted={
                day.date === dragged?.date ? { id: dragged.id, verdict: verdictOn(hovered) } : null
              }
            />
          ))}
      </View>
    </Stack>
  );
}
