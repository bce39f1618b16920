import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiClient, bodyOf, PASSWORD } from '../../../testing/api.js';
import { startWorld } from '../../../testing/world.js';
import {
  dumpStore,
  EMAIL,
  expectOutcome,
  mailedCode,
  NEW_PASSWORD,
  refresh,
  resetPassword,
  signIn,
  trySignUp,
  WRONG_PASSWORD,
} from './steps.js';

function expectNone(secrets, where) {
  for (const secret of secrets) {
    // With edges, because six digits can occur inside a timestamp.
    assert.doesNotMatch(JSON.stringify(where), new RegExp(`(?<!\\d)${secret}(?!\\d)`));
  }
}

test('no password, token or code is stored or logged, even when requests fail', async (t) => {
  const world = await startWorld(t);
  const owner = await world.signUp(EMAIL);
  const renewed = bodyOf(await refresh(world, owner));
  const code = await mailedCode(world);
  await signIn(world, EMAIL, WRONG_PASSWORD);
  await fetch(`${world.url}/api/v1/auth/sign-in?password=${PASSWORD}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: `{"password": ${PASSWORD}}`,
  });
  const tokens = [owner, renewed].flatMap((pair) => [pair.accessToken, pair.refreshToken]);
  const secrets = [PASSWORD, WRONG_PASSWORD, NEW_PASSWORD, code, ...tokens];
  const dump = await dumpStore(world);
  expectNone(secrets, dump);
  assert.match(dump.users[0].passwordHash, /^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);

  await world.backend.store.db.schema.dropTable('sessions').execute();
  const change = { currentPassword: PASSWORD, newPassword: NEW_PASSWORD };
  const failing = [
    () => signIn(world),
    () => trySignUp(world, 'grace@example.com'),
    () => refresh(world, renewed),
    () => resetPassword(world, code),
    () => apiClient(world.url, renewed.accessToken).post('/account/password', change),
  ];
  for (const send of failing) await expectOutcome(send(), '500 internal_error');
  assert.equal(world.logs.filter(({ route }) => route).length, failing.length);
  expectNone([...secrets, EMAIL, 'argon2'], world.logs);
});
