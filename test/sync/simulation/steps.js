import { noop } from 'es-toolkit';
import { readToken } from '../../../app/src/api/sessionTokens.js';
import { deleteAccount, signOut } from '../../../app/src/store/account/signOut.js';
import { networkError, statusError } from '../phones.js';
import { checkPhone } from './checks.js';
import { anyEdit } from './edits.js';
import { userOn } from './world.js';

const YEAR_MS = 365 * 86_400_000;

async function edit(world, phone, dice) {
  if (!userOn(phone)) return;
  world.noteWrites(phone);
  await phone.dispatch(anyEdit(dice, userOn(phone).authSubject));
}

/** All that can befall a request. */
const FATES = {
  delivered: ({ arrive }) => arrive(),
  requestLost: ({ lose }) => lose(),
  replyLost: ({ arrive, lose }) => arrive().then(lose, lose),
  repeated: ({ arrive }) => arrive().then(arrive),
  serverDown: ({ request }) => Promise.reject(statusError(request, 503)),
  late: ({ world, arrive, lose }) => lose(world.lateRequests.push(arrive)),
  overtakenByAnEdit: ({ world, phone, dice, arrive }) =>
    arrive().finally(() => edit(world, phone, dice)),
  overtakenByAnotherPhone({ world, phone, dice, arrive }) {
    const other = dice.oneOf(world.phones.filter(each => each !== phone));
    return arrive().finally(() => world.online(other, other.sync));
  },
};

const onBadNetwork = (world, phone, dice, work) =>
  world.online(
    phone,
    () => work().catch(noop),
    (request, arrive) => {
      if (!['/sync', '/auth/session', '/account'].includes(request.url)) return arrive();
      const fate = dice.chance(0.55) ? 'delivered' : dice.oneOf(Object.keys(FATES));
      const lose = () => Promise.reject(networkError(request));
      world.count(fate);
      return FATES[fate]({ world, phone, dice, request, arrive, lose });
    },
  );

async function switchAccount(world, phone, dice) {
  const person = world.people[dice.chance(0.75) ? 0 : 1];
  if (userOn(phone)) await phone.dispatch(signOut());
  await phone.sync();
  await onBadNetwork(world, phone, dice, () => phone.signIn(person));
}

const sync = (world, phone, dice) => onBadNetwork(world, phone, dice, phone.sync);

const deletion = (world, phone, dice) =>
  onBadNetwork(world, phone, dice, () => phone.dispatch(deleteAccount()));

async function revocation({ server }, phone) {
  const token = await readToken(phone.services.keychain);
  await server.api.delete('/auth/session').auth(token, { type: 'bearer' });
}

async function wrongClock(_world, phone, dice) {
  phone.clock.errorMs = dice.between(-5, 5) * YEAR_MS;
}

const lateArrival = async world => world.lateRequests.shift()?.().catch(noop);

const times = (count, step) => Array(count).fill(step);

const SIGNED_OUT_STEPS = [...times(3, switchAccount), sync];
const SIGNED_IN_STEPS = [
  ...times(42, edit),
  ...times(38, sync),
  ...times(7, lateArrival),
  ...times(5, wrongClock),
  ...times(4, switchAccount),
  ...times(3, revocation),
  deletion,
];

export async function takeAnyStep(world, dice) {
  const phone = dice.oneOf(world.phones);
  const step = dice.oneOf(userOn(phone) ? SIGNED_IN_STEPS : SIGNED_OUT_STEPS);
  world.count(step.name);
  if (dice.chance(0.12)) {
    world.count('crash');
    phone.fuse.light(dice.between(0, dice.oneOf([2, 4, 10])));
    await step(world, phone, dice).catch(noop);
    await phone.close();
    await phone.fuse.finish();
    await phone.launch();
  } else await step(world, phone, dice);
  await checkPhone(world, phone);
}
