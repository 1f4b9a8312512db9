import { MINUTE_S, WEEKDAYS } from '@tercet/core';
import { compact, mapValues } from 'es-toolkit';
import { poolUnitOf } from './zoneFigures.js';

function sentenceOf({ code, values }, goal, { t, format }, more) {
  const figures = mapValues(values ?? {}, (value, name) => {
    if (name.endsWith('S')) return format.duration(value).text;
    return name.endsWith('M') ? format.distance(value, 'swim', poolUnitOf(goal)).text : value;
  });
  return t(`notices.${code}`, { ...figures, ...more });
}

/** Each part of a remedy, the weightiest first, as `[cause, words]`. */
function partsOf({ raceDate, dayMinutes, maxWeeklyHours, sessionsPerWeek }, goal, { t, format }) {
  const longerDays = WEEKDAYS.filter(day => dayMinutes && dayMinutes[day] !== goal.dayMinutes[day]);
  const onDay = day =>
    t(dayMinutes[day] ? 'remedies.longerDay' : 'remedies.freeDay', {
      day: format.weekday(day),
      length: format.duration(dayMinutes[day] * MINUTE_S).text,
    });
  return compact([
    raceDate && ['weeks', t('remedies.laterRace', { date: format.date(raceDate, 'dated') })],
    ...longerDays.map(day => ['days', onDay(day)]),
    maxWeeklyHours && ['hours', t('remedies.hours', { hours: format.number(maxWeeklyHours, 1) })],
    sessionsPerWeek && [
      sessionsPerWeek < goal.sessionsPerWeek ? 'manySessions' : 'fewSessions',
      t('remedies.sessions', { sessions: sessionsPerWeek }),
    ],
  ]);
}

/** A planner's notice about a goal, as `{title, message}`. */
export function noticeTexts(notice, goal, words) {
  const { t } = words;
  const parts = partsOf(notice.remedy ?? {}, goal, words);
  const remedy = parts.map(([, text]) => text).join(t('remedies.and'));
  const own = sentenceOf(notice, goal, words, { remedy });
  const shortfalls = (notice.shortfalls ?? []).map(each => sentenceOf(each, goal, words));
  const cause = { notEnough: parts[0]?.[0], tooFar: 'distance' }[notice.code];
  return {
    title: cause && t(`remedies.causes.${cause}`),
    message: cause ? `${shortfalls.join('\n')}\n\n${own}` : [own, ...shortfalls].join(' '),
  };
}
