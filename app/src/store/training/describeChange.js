import { DURATION_STEP_S, HOUR_S, mondayOf } from '@tercet/core';
import { uniq } from 'es-toolkit';

function adaptedWeek({ reason, date, weekStart, factor, figures }, { t, format, today }) {
  const { doneS, plannedS, days, beforeS, afterS } = figures;
  // Rounding to five minutes doesn't make 10% into 9%, but a limit that held the change back does.
  const isInFull = Math.abs(afterS - factor * beforeS) <= DURATION_STEP_S;
  const tense = weekStart > today ? 'next' : weekStart === mondayOf(today) ? 'current' : 'past';
  return t(`training.change.${reason}.${figures.isRecounted ? 'recounted' : tense}`, {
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
  return uniq(sentences).join(' ');
}

function comeback({ figures: { days, ramp, sports, cause, endDate, isFullStop } }, { t, format }) {
  const key =
    { race: 'raced', silence: 'silent' }[cause] ?? (isFullStop ? 'daysOff' : 'sportsPaused');
  const away = t(`training.change.comeback.${key}`, {
    count: days,
    sports: sports.map(sport => t(`sports.${sport}`)).join(', '),
    date: format.date(endDate, 'short'),
  });
  return `${away} ${t(`training.ramp.${ramp}`)}`;
}

const MESSAGES = {
  cut: adaptedWeek,
  raise: adaptedWeek,
  withdrawn,
  schedule,
  comeback,
  tooMuch: ({ figures: { trainedS, plannedS, days } }, { t, format }) =>
    t('training.change.tooMuch.message', {
      trained: format.hours(trainedS).text,
      planned: format.hours(plannedS).text,
      days,
    }),
  tuneUpOff: ({ figures: { cause, raceDate } }, { t, format }) =>
    t(`training.change.tuneUpOff.${cause}`, { date: format.date(raceDate) }),
  growth: ({ figures }, { t, format }) =>
    t('training.change.growth.message', {
      missed: format.date(figures.missedDate),
      next: format.date(figures.nextDate),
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
  title: wording.t(`training.change.${change.reason}.title`, { context: change.figures.sport }),
  message: MESSAGES[change.reason](change, wording),
});
