import { groupBy, keyBy, range } from 'es-toolkit';
import { dayNumber, daysBetween, MINUTE_S, mondayOfDay } from '../../calendar/index.js';
import { sportsOfSession } from '../../model/vocabulary.js';
import { floorToStepS, SAFE_SWIM_M } from '../../workouts/limits.js';
import { sportSeconds } from '../../workouts/measures.js';
import { unbrokenM } from '../../workouts/swimmer.js';
import { SESSION_GROWTH, sessionLimitS, WORTHWHILE_SESSION_S } from '../limits.js';
import { dueDateOf } from '../records.js';
import { ByDay } from '../season/byDay.js';
import { forEachSport, HardWorkLog } from './hardWorkLog.js';
import { lengthJudge, outingFinder } from './outings.js';

export const ALL_SPORTS = ['swim', 'bike', 'run', 'strength'];

const MOST_UNREAD_DAYS = 14;
// For so long, the plan's first week stands for the training before it.
const OPENING_DAYS = 30;
const YOUNG_PLAN_DAYS = 14;
const LEARNERS_LIMIT_S = 20 * MINUTE_S;
// With less of its time, a test or a hard workout was broken off, and comes again.
const BROKEN_OFF_SHARE = 0.5;

/** The first day that can't be judged yet: today, unless a provider has lately gone unread. */
export function openDayOf({ today, unreadSince = today }) {
  const unreadDays = Math.max(daysBetween(unreadSince, today), 0);
  return dayNumber(today) - (unreadDays <= MOST_UNREAD_DAYS ? unreadDays : 0);
}

/**
 * What the athlete did, and is taken to do from `openDay` on, as the coach needs it to plan the
 * next week. Days are numbers.
 */
export class Logbook {
  /** The week that the next grows from: the last loading one, or less after a stop. Only `enterWeek` sets it. */
  levelS = Infinity;
  weeksWithout = forEachSport(0);
  excused = [];
  #athlete;
  #findOutings;
  #judgeLength = lengthJudge();
  #openingS = forEachSport(0);

  constructor(athlete, facts) {
    this.#athlete = athlete;
    this.#findOutings = outingFinder(facts.outings);
    this.facts = facts;
    this.today = dayNumber(facts.today);
    this.openDay = facts.didAll ? Math.min(athlete.firstDay, this.today) : openDayOf(facts);
    this.readUntil = Math.min(this.openDay, dayNumber(facts.unreadSince ?? facts.today));
    this.periods = facts.periods?.map(({ from, to }) => [dayNumber(from), dayNumber(to)]);
    this.markOf = keyBy(facts.marks, mark => mark.id);
    this.marksIn = groupBy(facts.marks, mark => mondayOfDay(dayNumber(mark.session.date)));
    this.ownWeeksIn = groupBy(facts.ownWeeks, ({ id }) => mondayOfDay(dayNumber(id)));
    this.hardWork = new HardWorkLog(athlete, facts.tests);
    this.unbrokenSwimM = athlete.plan.longestRecent?.swimM ?? SAFE_SWIM_M;
    this.#readSwimTest(mondayOfDay(athlete.firstDay));

    // Of all training; and of the plan's sessions, what was due and what was done.
    [this.longest, this.trained, this.due, this.done] = range(4).map(() => new ByDay(athlete));
    for (const { sport, day, durationS } of facts.outings) this.#train(sport, day, durationS);
    for (const { sport, toldS } of Object.values(athlete.disciplines)) {
      if (toldS) this.longest.raise(sport, athlete.firstDay - 1, toldS);
    }
  }

  get canSwim() {
    return this.unbrokenSwimM >= SAFE_SWIM_M;
  }

  /** What the weeks so far hand on to the next, beside their days. */
  get carriedForward() {
    return [
      this.levelS,
      this.weeksWithout,
      this.unbrokenSwimM,
      this.excused,
      this.#openingS,
      this.hardWork.carriedForward,
    ];
  }

  dayOf(session) {
    return dayNumber(dueDateOf(session, this.markOf[session.id]));
  }

  isFollowedOn(day) {
    return (
      day >= this.today || !this.periods || this.periods.some(([a, b]) => a <= day && day <= b)
    );
  }

  /** The longest that a session on a day can grow from, of those before `until`. */
  longestS(sport, day, until = day) {
    return this.longest.most(sport, day - SESSION_GROWTH[sport].days, Math.min(day, until));
  }

  /** The longest session that is safe on a day of a week. A sport steps up once a week. */
  limitS(sport, day, { monday, opens }, isLearning) {
    if (opens || sport === 'strength') return Infinity;
    return Math.max(
      sessionLimitS(sport, this.longestS(sport, day, monday)),
      isLearning ? LEARNERS_LIMIT_S : SESSION_GROWTH[sport].alwaysS,
      day - this.#athlete.firstDay <= OPENING_DAYS ? this.#openingS[sport] : 0,
    );
  }

  /** In how many of the last three weeks a slot's sport was missed on its weekday. */
  timesMissed({ sport, dueDay }) {
    const isMissed = day =>
      day < this.openDay && this.due.on(sport, day) > 0 && !this.done.on(sport, day);
    return [7, 14, 21].filter(days => isMissed(dueDay - days)).length;
  }

  /** The biggest week of some sports in the four before a day. They are `share` of all training. */
  usualWeekS(sports, day, share = 1) {
    const { firstDay, startS } = this.#athlete;
    const weeksS = range(mondayOfDay(day - 28), day, 7).map(monday =>
      this.trained.total(sports, Math.max(monday, day - 28), Math.min(monday + 7, day)),
    );
    return Math.max(...weeksS, day - firstDay < YOUNG_PLAN_DAYS ? startS * share : 0);
  }

  enterWeek({ week, sessions, abilities, isCarriedOver, levelS }) {
    const { monday, kind, number } = week;
    const outingsOf = this.#findOutings(sessions);
    let askedS = 0;
    let isInterrupted = monday in this.ownWeeksIn;
    for (const session of sessions) {
      const day = this.dayOf(session);
      isInterrupted ||= Boolean(session.excused) || session.adjustment === 'comeback';
      if (!session.excused) askedS += session.plannedDurationS;
      else this.excused.push(...sportsOfSession(session).map(sport => ({ sport, dueDay: day })));
      if (!this.isFollowedOn(day)) continue;
      // One that was done in spite of time off was due after all, as the calendar shows it.
      const outings = outingsOf(session, day);
      if (!session.excused || outings.length) this.#enter(session, day, outings, week);
    }
    this.#readSwimTest(monday + 7);
    for (const sport of this.#athlete.sports) {
      const isLost =
        abilities[sport].isSettling && !this.trained.total([sport], monday, monday + 7);
      if (number && isLost) this.weeksWithout[sport] += 1;
    }
    if (isCarriedOver || !(this.isFollowedOn(monday) || this.isFollowedOn(monday + 6))) {
      const leastS = sessions.length * WORTHWHILE_SESSION_S;
      this.levelS = Math.max(floorToStepS(this.usualWeekS(ALL_SPORTS, monday + 7)), leastS);
    } else if (kind === 'loading') {
      const beforeS = levelS === Infinity ? this.#athlete.startS : levelS;
      this.levelS = isInterrupted ? Math.max(askedS, beforeS) : askedS;
    } else this.levelS = levelS;
  }

  /** A swim test ends a learner's course from its own week, and leaves those before as they were. */
  #readSwimTest(monday) {
    if (!this.canSwim && this.hardWork.swimTestBefore(monday + 7)) this.unbrokenSwimM = SAFE_SWIM_M;
  }

  #train(sport, day, seconds) {
    this.longest.raise(sport, day, seconds);
    this.trained.add(sport, day, seconds);
  }

  #enter(session, day, outings, week) {
    const mark = this.markOf[outings[0]?.sessionId ?? session.id];
    const dueShare = Math.min((mark?.shortenedToS ?? Infinity) / session.plannedDurationS, 1);
    const isToCome = !outings.length && day >= this.openDay && mark?.status !== 'skipped';
    let doneS = 0;
    for (const sport of sportsOfSession(session)) {
      const askedS = sportSeconds(session, sport);
      const dueS = askedS * dueShare;
      if (week.opens && askedS > this.#openingS[sport]) this.#openingS[sport] = askedS;
      this.due.add(sport, day, dueS);
      if (isToCome) this.#train(sport, day, dueS);
      for (const outing of outings) {
        if (session.sport === 'brick' && outing.sport !== sport) continue;
        const { countedS, builtOnS } = this.#judgeLength(outing, dueS);
        doneS += countedS;
        this.done.add(sport, day, countedS);
        this.longest.raise(outing.sport, outing.day, builtOnS);
        this.trained.add(outing.sport, outing.day, countedS - outing.durationS);
      }
    }
    const isDone = isToCome || outings.length > 0;
    const isWhole =
      dueShare === 1 && (isToCome || doneS >= BROKEN_OFF_SHARE * session.plannedDurationS);
    if (isWhole && !this.canSwim && session.sport === 'swim') {
      this.unbrokenSwimM = Math.max(this.unbrokenSwimM, unbrokenM(session));
    }
    if (session.intensity === 'hard') this.hardWork.enter(session, day, { isDone, isWhole, mark });
  }
}
