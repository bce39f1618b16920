import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PASSWORD } from '../../../testing/api.js';
import { eventually } from '../../../testing/eventually.js';
import {
  dumpStore,
  EMAIL,
  expectOutcome,
  mailedCode,
  NEW_PASSWORD,
  outcomesOf,
  readAccount,
  refresh,
  resetPassword,
  signIn,
  UNKNOWN_EMAIL,
  WRONG_PASSWORD,
} from './steps.js';
import { DAY_S, MINUTE_S, startStillWorld } from './stillWorld.js';

const failSignIns = (world, count, email = EMAIL) =>
  outcomesOf(count, () => signIn(world, email, WRONG_PASSWORD));

test('sign-ins sent at once get ten wrong tries, whether or not the account exists', async (t) => {
  const { world, owner } = await startStillWorld(t);
  const other = await world.signUp();
  for (const email of [EMAIL, UNKNOWN_EMAIL]) {
    assert.deepEqual(await failSignIns(world, 25, email), {
      '401 wrong_credentials': 10,
      '429 rate_limited': 15,
    });
  }
  await world.restart();
  await expectOutcome(signIn(world, ' ADA@example.com'), '429 rate_limited');
  await expectOutcome(readAccount(world, owner), '200');
  await expectOutcome(signIn(world, other.email), '200');
});

test('the window slides, and the refusal says how long to wait', async (t) => {
  const { world } = await startStillWorld(t);
  await failSignIns(world, 1);
  await world.advance(10 * MINUTE_S);
  await failSignIns(world, 9);

  const { headers, body } = await signIn(world);
  assert.equal(headers.get('retry-after'), '300');
  assert.equal(body.error.message, 'Too many tries. Try again in 5 minutes');
  await world.advance(299);
  await expectOutcome(signIn(world), '429 rate_limited');
  await world.advance(1);
  await expectOutcome(signIn(world), '200');
  assert.deepEqual(await failSignIns(world, 2), {
    '401 wrong_credentials': 1,
    '429 rate_limited': 1,
  });
});

test('good sign-ins are not counted, however many come at once', async (t) => {
  const { world } = await startStillWorld(t);
  await failSignIns(world, 9);
  assert.deepEqual(await outcomesOf(12, () => signIn(world)), { 200: 12 });
});

test('wrong passwords on a change or a deletion count with those on sign-in', async (t) => {
  const { world, owner } = await startStillWorld(t);
  const change = (currentPassword) =>
    owner.post('/account/password', { currentPassword, newPassword: NEW_PASSWORD });
  const remove = (password) => owner.post('/account/delete', { password });
  assert.deepEqual(await outcomesOf(10, (index) => [change, remove][index % 2](WRONG_PASSWORD)), {
    '403 wrong_password': 10,
  });
  for (const reply of [change(PASSWORD), remove(PASSWORD), signIn(world)]) {
    await expectOutcome(reply, '429 rate_limited');
  }
});

test('a reset lets a locked-out owner sign in straight away', async (t) => {
  const { world } = await startStillWorld(t);
  await failSignIns(world, 10);
  await expectOutcome(resetPassword(world, await mailedCode(world)), '204');
  await expectOutcome(signIn(world, EMAIL, NEW_PASSWORD), '200');
});

test('an account gets ten wrong pairing codes; a duplicate is not one', async (t) => {
  const { world, owner } = await startStillWorld(t);
  const pair = ({ pairingCode }) => owner.post('/devices', { pairingCode, name: 'Freezer' });
  const own = await world.addCable({ simulated: false });
  const spare = await world.addCable({ simulated: false });

  assert.deepEqual(await outcomesOf(12, () => pair(own)), { 201: 1, '409 already_added': 11 });
  assert.deepEqual(await outcomesOf(12, () => pair({ pairingCode: '000000000000' })), {
    '409 code_not_valid': 10,
    '429 rate_limited': 2,
  });
  await expectOutcome(pair(spare), '429 rate_limited');
  await world.advance(15 * MINUTE_S);
  await expectOutcome(pair(spare), '201');
});

test('counts, codes and sessions are erased once they have run out', async (t) => {
  const { world } = await startStillWorld(t, { addressLimits: true });
  await failSignIns(world, 1, UNKNOWN_EMAIL);
  await mailedCode(world);
  const tablesInUse = async () => {
    const dump = await dumpStore(world);
    return ['resetCodes', 'sessions', 'tallies'].filter((table) => dump[table].length > 0);
  };

  assert.deepEqual(await tablesInUse(), ['resetCodes', 'sessions', 'tallies']);
  await world.advance(DAY_S + 10 * MINUTE_S);
  assert.deepEqual(await tablesInUse(), ['sessions']);
  await world.advance(29 * DAY_S);
  assert.deepEqual(await tablesInUse(), []);
});

test('a backlog of expired sessions goes in steps, and a live one stays', async (t) => {
  const { world, owner } = await startStillWorld(t);
  const { store, services } = world.backend;
  await store.transaction(async (trx) => {
    for (let count = 0; count < 600; count += 1) await services.sessions.open(trx, owner.user.id);
  });
  await world.advance(29 * DAY_S);
  await refresh(world, owner);
  await world.advance(DAY_S);
  await eventually(async () => assert.equal((await dumpStore(world)).sessions.length, 1));
});
