import { Refusal, addDays, countsAsTraining, datesBetween } from '@tercet/core';
import { attempt, pick } from 'es-toolkit';
import fc from 'fast-check';
import { anyChange, plainAthlete } from '../support/goals.js';
import { closePhones, newAthlete, outline } from './newAthlete.js';

const START = '2027-01-12';
const UNSET = { dayMinutes: Array(7).fill(null), longDays: {}, strength: false };

const between = (min, max) => fc.noBias(fc.integer({ min, max }));
const anyGoal = fc
  .tuple(plainAthlete, between(70, 120))
  .map(([{ goal }, days]) => ({ ...goal, ...UNSET, raceDate: addDays(START, days) }));
const anyDate = (min, max) => between(min, max).map(days => addDays(START, days));
/** Says of a session whether it gets done. */
const anyHabit = fc.array(fc.constantFrom(true, true, false), { minLength: 17, maxLength: 17 }).map(
  days =>
    ({ date }) =>
      days[Number(date.slice(-2)) % days.length],
);
const anyEdits = fc
  .tuple(anyChange, fc.option(anyDate(60, 200), { freq: 2 }))
  .map(([edits, raceDate]) => (raceDate ? { ...edits, raceDate } : edits));

const forAll = (...args) =>
  fc.assert(fc.asyncProperty(...args).afterEach(closePhones), {
    seed: Number(process.env.PLAN_SEED ?? 1),
    numRuns: Number(process.env.PLAN_RUNS ?? 12),
    endOnFailure: true,
  });

function previewOf(phone, edits) {
  const [error, preview] = attempt(() => phone.preview(edits));
  fc.pre(!(error instanceof Refusal));
  if (error) throw error;
  return preview;
}

test(
  'illness and imports that come late give the plan that they would have given on time',
  () =>
    forAll(
      anyGoal,
      anyHabit,
      anyDate(3, 25),
      between(0, 12),
      between(1, 16),
      async (goal, isDone, startDate, illDays, lateDays) => {
        const [timely, late] = [await newAthlete(goal), await newAthlete(goal)];
        const illness = illDays && {
          reason: 'illness',
          startDate,
          endDate: addDays(startDate, illDays - 1),
        };
        const unseen = [];
        for (const date of datesBetween(START, addDays(startDate, illDays + lateDays))) {
          if (illness && date === startDate) await timely.takeTimeOff(illness);
          const done = timely.between(date, date).filter(isDone);
          await timely.recordAll(done);
          if (date < startDate) await late.recordAll(done);
          else unseen.push(...done);
          for (const phone of [timely, late]) await phone.openOn(addDays(date, 1));
        }
        await late.recordAll(unseen);
        if (illness) await late.takeTimeOff(illness);

        // What was shown as hard yesterday was done as hard, and so is other training.
        fc.pre(late.sessions().every(({ adjustment }) => adjustment !== 'spacing'));
        const reasons = phone =>
          phone
            .reasons()
            .filter(({ factor }) => factor)
            .map(({ reason, until }) => [reason, until]);
        expect(late.ahead()).toEqual(timely.ahead());
        expect(reasons(timely)).toEqual(expect.arrayContaining(reasons(late)));
      },
    ),
  300_000,
);

test(
  'a change and its reverse give back the plan that was there',
  () =>
    forAll(anyGoal, anyHabit, anyDate(0, 40), anyEdits, async (goal, isDone, date, edits) => {
      const phone = await newAthlete(goal);
      await phone.trainUntil(date, isDone);
      const before = phone.sessions();
      previewOf(phone, edits);
      await phone.change(edits);
      await phone.change(pick(goal, Object.keys(edits)));
      expect(phone.sessions()).toEqual(before);
    }),
  300_000,
);

test(
  'a preview is what the calendar then shows, and a reason’s figures are the calendar’s',
  () =>
    forAll(
      anyGoal,
      anyHabit,
      anyDate(0, 40),
      anyEdits,
      between(-12, 20),
      async (goal, isDone, date, edits, offset) => {
        const phone = await newAthlete(goal);
        await phone.trainUntil(date, isDone);
        await phone.takeTimeOff({
          reason: 'illness',
          startDate: addDays(date, offset),
          endDate: addDays(date, offset + 7),
        });
        await phone.recordAll(phone.between(date, date).slice(0, 1));
        const { result } = previewOf(phone, edits);
        await phone.change(edits);

        expect(outline(phone.sessions().filter(countsAsTraining))).toEqual(
          outline(result.sessions),
        );
        for (const { weekStart, figures } of phone.reasons().filter(each => each.weekStart)) {
          expect(figures.afterS).toBe(phone.weekS(weekStart));
        }
      },
    ),
  300_000,
);
