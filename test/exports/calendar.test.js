import { writeCalendarFile } from '@tercet/core';
import fc from 'fast-check';
import { shareCalendar } from '../../app/src/store/exports/index.js';
import { archivePlans, createPlan } from '../../app/src/store/plans/index.js';
import { write } from '../../app/src/store/records/write.js';
import {
  applyScheduleChange,
  moveSession,
  selectPlanSessions,
  skipSession,
} from '../../app/src/store/training/index.js';
import { readCalendar } from '../support/exportedFiles.js';
import { aGoal } from '../support/goals.js';
import { startSharingPhone } from './sharingPhone.js';

let phone;
beforeEach(async () => (phone = await startSharingPhone({ raceName: 'Lac d’Annecy; M, 2027' })));
afterEach(() => phone.runtime.close());

const sessions = () => selectPlanSessions(phone.store.getState(), phone.plan.id);
const exported = async () => readCalendar((await phone.shared(shareCalendar())).bytes);
const datesOf = items => items.map(({ date }) => date).sort();

/** What a calendar holds after importing these files in turn. */
const imported = (...files) =>
  [...new Map(files.flat().map(event => [event.uid, event])).values()].filter(
    ({ status }) => status !== 'CANCELLED',
  );

test('each session and race day is a whole-day event with its targets', async () => {
  const events = await exported();
  expect(datesOf(imported(events))).toEqual([...datesOf(sessions()), '2027-05-02']);
  expect(events.filter(({ lasts }) => lasts !== 'P1D')).toEqual([]);
  expect(events.at(-1).summary).toBe('Race day: Lac d’Annecy; M, 2027');
  expect(events.find(({ summary }) => summary.startsWith('Bike: ')).description).toMatch(
    /110–150\sW/,
  );
});

test('a moved session keeps its id, and the later export outranks the earlier', async () => {
  const before = await exported();
  await phone.store.dispatch(moveSession(sessions()[10].id, '2027-02-05'));
  await phone.services.clock.set('2027-01-12T08:05');
  const after = await exported();
  const moved = after.find(({ uid }) => uid === before[10].uid);
  expect(moved).toMatchObject({ date: '2027-02-05', summary: before[10].summary });
  expect(moved.sequence).toBeGreaterThan(before[10].sequence);
  expect(imported(before, after)).toHaveLength(before.length);
});

test('importing again after a rebuild and a skip leaves exactly the new plan', async () => {
  const before = await exported();
  await phone.store.dispatch(applyScheduleChange({ changes: { sessionsPerWeek: 4 } }));
  const [skipped, ...kept] = sessions();
  await phone.store.dispatch(skipSession(skipped.id));
  expect(datesOf(imported(before, await exported()))).toEqual([...datesOf(kept), '2027-05-02']);
});

test('the next plan’s export cancels the events of an archived one', async () => {
  const before = await exported();
  await phone.store.dispatch(archivePlans([phone.plan.id]));
  phone.plan = await phone.store.dispatch(createPlan(aGoal({ raceDate: '2027-03-07' })));
  expect(datesOf(imported(before, await exported()))).toEqual([
    ...datesOf(sessions()),
    '2027-03-07',
  ]);
});

test('what another phone exported, or the first release on this one, is cancelled too', async () => {
  const event = id => ({ id, date: '2027-02-02' });
  await phone.store.dispatch(
    write({
      put: { calendarExport: [{ id: 'other phone', events: [event('theirs')] }] },
      local: { 'exportedEvents/old': [{ ...event('ours'), title: 'Run' }] },
    }),
  );
  const cancelled = (await exported()).filter(({ status }) => status === 'CANCELLED');
  expect(cancelled.map(({ uid }) => uid)).toEqual(['theirs@tercet', 'ours@tercet']);
});

test('any title stays the text of one event', () => {
  const nasty = fc.constantFrom(
    '\r',
    '\n',
    '\r\nEND:VEVENT\r\nBEGIN:VEVENT\r\n',
    '\\',
    '\\n',
    ';',
    ',',
    ':',
    '🏊',
    'é',
    '\0',
    'long '.repeat(9),
  );
  fc.assert(
    fc.property(fc.array(fc.oneof(nasty, fc.string()), { maxLength: 30 }), parts => {
      const title = `(${parts.join('')})`;
      const file = writeCalendarFile([{ id: 'a', date: '2027-12-31', title }], new Date(0));
      const read = readCalendar(Buffer.from(file)).map(({ summary }) => summary);
      expect(read).toEqual([title.replaceAll('\0', ' ').replace(/\s+/g, ' ')]);
    }),
    { seed: 3, numRuns: 500 },
  );
});

test.each(['🏃', '東', 'é'])(
  'a long title of %s is folded between characters, by bytes',
  letter => {
    for (const title of [letter.repeat(100), `x${letter.repeat(100)}`]) {
      const file = writeCalendarFile([{ id: 'a', date: '2027-12-31', title }], new Date(0));
      expect(readCalendar(Buffer.from(file))[0].summary).toBe(title);
      expect(file.split('\r\n').filter(line => Buffer.byteLength(line) > 75)).toEqual([]);
    }
  },
);
