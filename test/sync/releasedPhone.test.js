// A phone of release 1.0 has unsent changes. Its entries hold whole records, and no list of edits.
import { randomUUID } from 'node:crypto';
import { migrate, MIGRATIONS } from '../../app/src/db/migrations.js';
import { createPlan } from '../../app/src/store/plans/index.js';
import { selectSyncStatus } from '../../app/src/store/sync/index.js';
import { entryPutting, pullAll, sync } from '../server/syncCalls.js';
import { OLYMPIC_GOAL } from '../support/training.js';
import { backUp } from './backups.js';
import { cutOff, setUpPhones, statusError, syncInTurn } from './phones.js';

const world = setUpPhones();
let athlete, position;

const profile = fields => entryPutting('profile', { displayName: 'Old', ...fields });
const unsent = () => [
  profile({ units: 'imperial' }),
  entryPutting('reminders', { sessionReminders: false }),
  entryPutting('mark', { status: 'skipped' }),
  entryPutting('source'),
];

/** The other phone's changes, which the one under test hasn't seen. */
const editElsewhere = () =>
  sync(athlete, {
    ...position,
    entries: [
      profile({ displayName: 'New' }),
      entryPutting('reminders', { dailyTime: '06:00' }),
      entryPutting('mark', { status: 'done' }),
    ],
  });

const ALL_OF_BOTH = {
  profile: { profile: { displayName: 'New', units: 'imperial' } },
  reminders: { reminders: { dailyTime: '06:00', sessionReminders: false } },
  mark: { mark: { status: 'done' } },
  source: { source: {} },
};

/** This version of the app, offline, on a file as the release left it. */
async function updatedPhone(entries, state = 'unsent') {
  const phone = await world.newPhone({ syncs: false });
  await cutOff(phone);
  await phone.close();
  phone.services.database.files.clear();
  const file = await phone.services.database.open(`tercet-${athlete.user.id}`);
  await migrate(file, MIGRATIONS.slice(0, 2));
  const rowsOf = ({ id, put = {}, remove }) => [
    [
      'INSERT INTO outbox (id, state, size, change) VALUES (?, ?, 1, ?)',
      [id, state, JSON.stringify({ put, remove })],
    ],
    ...Object.entries(put).map(([kind, [record]]) => [
      'INSERT INTO records VALUES (?, ?, ?)',
      [kind, record.id, JSON.stringify(record)],
    ]),
  ];
  await file.batch([
    ...entries.flatMap(rowsOf),
    ["INSERT INTO local_values VALUES ('syncPosition', ?)", [JSON.stringify(position)]],
  ]);
  await file.close();
  await phone.launch();
  return phone;
}

async function send(...entries) {
  const { cursor, lastEntryId } = await sync(athlete, { ...position, entries });
  position = { cursor, lastEntryId };
}

beforeEach(async () => {
  athlete = await world.server.signIn({ subject: world.subject });
  position = { cursor: 0, lastEntryId: null };
  await send(profile(), entryPutting('test'));
});

test('where the server is updated first, its changes merge with those it had not seen', async () => {
  await editElsewhere();
  await send(...unsent());
  expect(await pullAll(athlete)).toMatchObject(ALL_OF_BOTH);
});

test('where it is updated first, its changes wait for a server that can merge them', async () => {
  await editElsewhere();
  const phone = await updatedPhone(unsent());
  // Release 1.0's server turns down a request with no cursor at its top.
  phone.wire = (request, pass) =>
    'cursor' in JSON.parse(request.data)
      ? pass(request)
      : Promise.reject(statusError(request, 400));
  await phone.sync();
  expect(selectSyncStatus(phone.state())).toBe('failing');

  await syncInTurn(phone);
  expect(await pullAll(athlete)).toMatchObject(ALL_OF_BOTH);
  expect(phone.state().records).toMatchObject(ALL_OF_BOTH);
});

test('it is told to update once the account has a plan that it could not follow', async () => {
  const updated = await world.newPhone();
  await updated.dispatch(createPlan(OLYMPIC_GOAL));
  await updated.sync();

  const { status, body } = await athlete.api.post('/sync').send({ ...position, entries: unsent() });
  expect([status, body]).toEqual([426, { error: 'app_outdated' }]);
});

test('once updated, it makes good what it had sent to a server that is then restored', async () => {
  const restore = await backUp(world.server, world.subject);
  const entries = [
    profile({ displayName: 'New' }),
    { id: randomUUID(), remove: { test: ['test'] } },
  ];
  await send(...entries);
  const phone = await updatedPhone(entries, 'sent');
  await syncInTurn(phone);

  await cutOff(phone);
  await restore();
  await syncInTurn(phone);
  await phone.signIn(world.subject);
  await phone.sync();
  const records = await pullAll(athlete);
  expect([records.profile.profile.displayName, records.test]).toEqual(['New', {}]);
});
