// What befalls the phones, the network and the server.
import assert from 'node:assert/strict';
import { noop } from 'es-toolkit';
import { readToken } from '../../../app/src/api/sessionTokens.js';
import { signOut } from '../../../app/src/store/account/signOut.js';
import { backUp } from '../backups.js';
import { networkError, statusError } from '../wires.js';
import { anySetting, changeSetting } from './choices.js';
import { viewOf } from './screens.js';

/** All that can become of a request. */
const FATES = {
  requestLost: ({ lose }) => lose(),
  replyLost: ({ arrive, lose }) => arrive().then(lose, lose),
  repeated: ({ arrive }) => arrive().then(arrive),
  serverDown: ({ request }) => Promise.reject(statusError(request, 503)),
  late: ({ world, arrive, lose }) => lose(world.lateRequests.push(arrive)),
  overtakenByATap: ({ world, phone, dice, arrive }) =>
    arrive().finally(() => world.isUsable(phone) && changeSetting({ world, phone, dice })),
};

function badNetwork({ world, phone, dice }) {
  const [fate, goodRequests] = [dice.oneOf(Object.keys(FATES)), dice.oneOf([0, 0, 1, 2])];
  let count = 0;
  return world.sync(phone, (request, arrive) => {
    const lose = () => Promise.reject(networkError(request));
    return count++ === goodRequests
      ? FATES[fate]({ world, phone, dice, request, arrive, lose })
      : arrive();
  });
}

const lateArrival = async ({ world }) => world.lateRequests.shift()?.().catch(noop);

async function crash({ world, phone, dice }) {
  await world.open(phone);
  const { thunk, topic, value } = anySetting({ phone, dice });
  const isInTap = dice.chance(0.3);
  phone.fuse.light(dice.between(0, isInTap ? 2 : 6));
  await (isInTap ? phone.dispatch(thunk) : world.sync(phone)).catch(noop);
  await world.shutDown(phone);
  await phone.launch();
  if (isInTap && topic.read(viewOf(phone)) === value) world.memory.said(phone, topic, value);
}

async function wrongClock({ world, phone, dice }) {
  phone.clock.errorDays = dice.oneOf([-1800, -365, -20, 9, 60, 365]);
  world.log(`  by ${phone.clock.errorDays} days`);
  await world.onScreen(phone, async () => {
    await changeSetting({ world, phone, dice });
    if (dice.chance(0.5)) await world.sync(phone);
  });
  phone.clock.errorDays = 0;
}

async function expiredSession({ world: { server }, phone }) {
  const token = await readToken(phone.services.keychain);
  await server.api.delete('/auth/session').auth(token, { type: 'bearer' });
}

async function lentToAFriend({ world, phone }) {
  await phone.dispatch(signOut());
  await world.online(phone, () => phone.signIn(`friend of ${world.athlete}`).then(phone.sync));
  assert.deepEqual(Object.values(phone.state().records).flatMap(Object.keys), []);
  await phone.dispatch(signOut());
  await world.sync(phone);
}

/** The old phone is wiped as soon as it says "backed up". */
async function replaced({ world, phone }) {
  await world.sync(phone);
  world.judge(phone);
  await world.shutDown(phone);
  const replacement = await world.newPhone();
  world.phones[world.phones.indexOf(phone)] = replacement;
  await world.sync(replacement);
}

export async function backup({ world }) {
  const { server, memory, athlete } = world;
  world.backup = { restore: await backUp(server, athlete), holds: memory.heard(server) };
}

export async function restore({ world }) {
  const { server, memory, phones, lateRequests, backup: last } = world;
  lateRequests.length = 0;
  await last.restore();
  memory.forget(server);
  memory.tell(server, last.holds);
  for (const phone of phones) phone.cantKnowOfRestore = true;
}

export const MISHAPS = [
  ...Array(6).fill(badNetwork),
  ...Array(3).fill([lateArrival, crash, backup, restore]).flat(),
  ...[wrongClock, wrongClock, expiredSession, lentToAFriend, replaced],
];
