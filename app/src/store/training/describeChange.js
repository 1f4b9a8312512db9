import { DURATION_STEP_S, ENDURANCE_SPORTS, HOUR_S, mondayOf } from '@tercet/core';

function adaptedWeek({ reason, date, weekStart, factor, figures }, { t, format, today }) {
  const { doneS, plannedS, days, beforeS, afterS } = figures;
  // Rounding to five minutes doesn't make 10% into 9%, but a limit that held the change back does.
  const isInFull = Math.abs(afterS - factor * beforeS) <= DURATION_STEP_S;
  const tense = weekStart > today ? 'next' : weekStart === mondayOf(today) ? 'current' : 'past';
  return t(`training.change.${reason}.${tense}`, {
    done: format.hours(doneS).value,
    planned: format.hours(plannedS).text,
    days,
    date: format.date(date, 'short'),
    week: format.date(weekStart, 'short'),
    percent: format.percent(Math.abs((isInFull ? factor : afterS / beforeS) - 1)),
  });
}

function withdrawn({ figures: { doneS, plannedS, days, weekStart } }, { t, format }) {
  return t(`training.change.withdrawn.${plannedS ? 'message' : 'nothingDue'}`, {
    done: format.hours(doneS).value,
    planned: format.hours(plannedS).text,
    days,
    week: format.date(weekStart, 'short'),
  });
}

const FIELD_VALUES = {
  sessionsPerWeek: (count, format) => format.number(count),
  restDay: (weekday, format) => format.weekday(weekday),
  raceDate: (date, format) => format.date(date, 'dated'),
};

function schedule({ figures: { from, to } }, { t, format }) {
  const sentences = Object.keys(to).map(field =>
    t([`training.change.schedule.${field}`, 'training.change.schedule.other'], {
      from: FIELD_VALUES[field]?.(from[field], format),
      to: FIELD_VALUES[field]?.(to[field], format),
    }),
  );
  return [...sentences, t('training.change.schedule.rebuilt')].join(' ');
}

function comeback({ figures: { days, ramp, sports, raceDate } }, { t, format }) {
  const cause = sports.length < ENDURANCE_SPORTS.length ? 'sportsPaused' : 'daysOff';
  const names = sports.map(sport => t(`sports.${sport}`)).join(', ');
  const away = raceDate
    ? t('training.change.comeback.raced', { date: format.date(raceDate, 'short') })
    : t(`training.change.comeback.${cause}`, { count: days, sports: names });
  return `${away} ${t(`training.ramp.${ramp}`)}`;
}

const MESSAGES = {
  cut: adaptedWeek,
  raise: adaptedWeek,
  withdrawn,
  schedule,
  comeback,
  runLimit: ({ figures }, { t, format }) =>
    t('training.change.runLimit.message', {
      missed: format.date(figures.missedDate),
      next: format.date(figures.runDate),
      before: format.duration(figures.beforeS).text,
      after: format.duration(figures.afterS).text,
    }),
  restart: ({ figures }, { t, format }) =>
    t('training.change.restart.message', {
      hours: format.hours(figures.weeklyHours * HOUR_S).text,
    }),
};

/** A plan change in the athlete's own figures, for screens and notifications alike. */
export const describeChange = (change, wording) => ({
  title: wording.t(`training.change.${change.reason}.title`),
  message: MESSAGES[change.reason](change, wording),
});
