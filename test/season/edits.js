import {
  MIN_SESSION_S,
  Refusal,
  WEEKDAYS,
  addDays,
  canMove,
  mondayOf,
  tuneUpChoices,
} from '@tercet/core';
import {
  applyScheduleChange,
  changeWeeks,
  keepOriginalWeek,
  linkActivity,
  moveSession,
  placeSession,
  previewPlacing,
  previewScheduleChange,
  selectCreditQuestion,
  selectFollowedPlan,
  selectMoveJudge,
  selectPlanChanges,
  selectSessionsBetween,
  selectSessionsOn,
  shortenSession,
} from '../../app/src/store/training/index.js';
import { anyOwnWeeks, anyPlacing } from '../support/ownEdits.js';

async function move({ phone, random, confirmed, confirmedWeeks }) {
  const today = phone.today();
  const near = phone.select(selectSessionsBetween, addDays(today, -2), addDays(today, 9));
  const session = random.oneOf(near.filter(canMove));
  if (!session) return;
  const date = addDays(session.date, random.oneOf([-3, -1, 1, 2, 6]));
  if (phone.select(selectMoveJudge, session)(date).warnings.length) {
    if (random.chance(0.7)) return;
    confirmed.add(session.id);
    const [from, to] = [session.date, date].map(mondayOf);
    if (from !== to) confirmedWeeks.add(from).add(to);
  }
  await phone.dispatch(moveSession(session.id, date));
}

async function shorten({ phone }) {
  const session = phone.select(selectSessionsOn, phone.today()).find(s => s.status === 'planned');
  if (session) await phone.dispatch(shortenSession(session.id, 2 * MIN_SESSION_S));
}

async function reschedule({ phone, random, confirmedWeeks }) {
  const plan = phone.select(selectFollowedPlan);
  const tuneUp = {
    id: 'tuneUp',
    date: addDays(mondayOf(phone.today()), 19),
    ...tuneUpChoices(plan)[0],
  };
  const changes = random.oneOf([
    { tuneUps: tuneUp.type ? [tuneUp] : [] },
    { sessionsPerWeek: random.oneOf([3, 4, 6, 9]) },
    { restDay: random.oneOf(WEEKDAYS) },
    { sportDays: { swim: [2, 4, 5, 6], bike: [0, 2, 3, 6], run: WEEKDAYS } },
    plan.noRace ? { strength: true } : { raceDate: addDays(plan.raceDate, random.oneOf([-7, 6])) },
  ]);
  const preview = phone.dispatch(previewScheduleChange(changes, { lighter: true }));
  await phone.dispatch(applyScheduleChange(preview));
  // What is left of this week may not hold all its training; the next keeps its own volume.
  confirmedWeeks.add(mondayOf(phone.today()));
}

async function keepOriginal({ phone }) {
  const change = phone.select(selectPlanChanges).find(each => each.weekStart > phone.today());
  if (change) await phone.dispatch(keepOriginalWeek(change, true));
}

async function changeWeek({ phone, random }) {
  await phone.dispatch(changeWeeks(phone.select(anyOwnWeeks, random)));
}

async function place({ phone, random, confirmed, confirmedWeeks, placed }) {
  const placing = phone.select(anyPlacing, random);
  if (!placing) return;
  const { warnings } = phone.select(previewPlacing, placing);
  if (warnings.length) confirmed.add(placing.workout.id);
  // What the athlete placed stands, whatever becomes of the training before it.
  confirmedWeeks.add(mondayOf(placing.date));
  placed.add(placing.workout.id);
  await phone.dispatch(placeSession(placing));
}

async function trainADayEarly({ phone, confirmed, confirmedWeeks, finished }) {
  const tomorrow = addDays(phone.today(), 1);
  const [session] = phone
    .select(selectSessionsOn, tomorrow)
    .filter(({ sport }) => sport !== 'brick');
  if (!session) return;
  await phone.record(session.sport, session.plannedDurationS, { time: '20:00' });
  const question = phone.select(selectCreditQuestion);
  if (!question) return;
  confirmed.add(question.session.id);
  // A Done that turns out to be this recording goes to the recording's day.
  if (question.session.status === 'done') finished[question.session.date] -= 1;
  for (const date of [question.session.date, question.activity.localDate])
    confirmedWeeks.add(mondayOf(date));
  await phone.dispatch(linkActivity(question.session.id, question.activity));
}

const EDITS = [
  move,
  move,
  move,
  move,
  shorten,
  shorten,
  reschedule,
  keepOriginal,
  changeWeek,
  changeWeek,
  place,
  place,
  trainADayEarly,
];

/** Tries one edit, which the app is free to refuse. Resolves to its name. */
export async function tryEdit(day) {
  const edit = day.random.oneOf(EDITS);
  await edit(day).catch(error => {
    if (!(error instanceof Refusal)) throw error;
  });
  return edit.name;
}
