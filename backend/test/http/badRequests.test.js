import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { LIMITS, REFUSALS, SERVER_TIME_HEADER } from '#contract';
import { bodyOf, jsonClient, PASSWORD } from '../../../testing/api.js';
import { startWorld } from '../../../testing/world.js';
import { EMAIL, expectOutcome } from '../accounts/steps.js';

const JSON_TYPE = { 'content-type': 'application/json' };
const CREDENTIALS = JSON.stringify({ email: EMAIL, password: PASSWORD });

async function postSignIn(world, body, headers = JSON_TYPE) {
  const url = `${world.url}/api/v1/auth/sign-in`;
  const response = await fetch(url, { method: 'POST', body, headers });
  return { status: response.status, body: await response.json() };
}

test('a body that cannot be used is refused with what is wrong', async (t) => {
  const world = await startWorld(t);
  const cases = [
    ['body', '{"email":'],
    ['body', '[]'],
    ['body', 'null'],
    ['body', '['.repeat(30_000) + ']'.repeat(30_000)],
    ['body', Buffer.from([0xff, 0xfe, 0x00])],
    ['email', ''],
    ['content-type', CREDENTIALS, { 'content-type': 'text/plain' }],
    ['content-type', CREDENTIALS, { 'content-type': ';;' }],
    ['content-type', 'email=ada', { 'content-type': 'application/x-www-form-urlencoded' }],
  ];
  for (const [field, body, headers] of cases) {
    const { error } = bodyOf(await postSignIn(world, body, headers), 400);
    assert.deepEqual([error.code, error.field], ['invalid_input', field]);
    assert.ok(error.message.startsWith(`${field}: `));
  }
  assert.ok(!world.logs.some(({ err }) => err));
});

test('a byte order mark, a charset and exactly 64 kB are fine; a byte more is not', async (t) => {
  const world = await startWorld(t);
  await world.signUp(EMAIL);
  const charset = { 'content-type': 'Application/JSON; charset=UTF-8' };
  await expectOutcome(postSignIn(world, `\ufeff${CREDENTIALS}\r\n`, charset), '200');
  await expectOutcome(postSignIn(world, CREDENTIALS.padEnd(LIMITS.apiBodyBytes)), '200');
  for (const bytes of [LIMITS.apiBodyBytes + 1, 8 * 1024 * 1024]) {
    await expectOutcome(postSignIn(world, CREDENTIALS.padEnd(bytes)), '413 too_large');
  }
});

for (const [kind, headers, firstPart] of [
  ['that declares its size', { 'content-length': 2 ** 30 }, '{'],
  ['in chunks', {}, ' '.repeat(LIMITS.apiBodyBytes + 1)],
]) {
  test(`an oversized body ${kind} is refused before it ends, then cut off`, async (t) => {
    const world = await startWorld(t);
    const request = httpRequest(`${world.url}/api/v1/auth/sign-in`, {
      method: 'POST',
      headers: { ...JSON_TYPE, ...headers },
    });
    request.write(firstPart);
    const [response] = await once(request, 'response');
    const closed = once(request.socket, 'close');
    await expectOutcome(
      { status: response.statusCode, body: await json(response) },
      '413 too_large',
    );
    await closed;
  });
}

test('an unknown route and a broken address get the usual refusal', async (t) => {
  const world = await startWorld(t);
  const owner = await world.signUp();
  const site = jsonClient(world.url);
  const replies = [owner.get('/nothing'), owner.delete('/account'), site.get('/api/v2/devices')];
  for (const reply of await Promise.all(replies)) {
    await expectOutcome(reply, '404 not_found');
    assert.ok(reply.headers.has(SERVER_TIME_HEADER));
  }
  assert.equal(bodyOf(await owner.get('/devices/%E0%A4%A'), 400).error.field, 'url');
  await expectOutcome(site.get('/%E0%A4%A'), '400 invalid_input');
});

test('a fault is logged, and the caller learns only whether to try again', async (t) => {
  const world = await startWorld(t);
  const owner = await world.signUp();
  const faults = {
    storage_unavailable: Object.assign(new Error('disk is full'), { code: 'SQLITE_FULL' }),
    internal_error: new TypeError('a slip in the code'),
  };
  for (const [code, fault] of Object.entries(faults)) {
    // In the sign-in check, where a 401 would wrongly sign the user out.
    const failOnce = t.mock.method(world.backend.services.sessions, 'identify', () => {
      failOnce.mock.restore();
      throw fault;
    });
    const { status, message } = REFUSALS[code];
    const reply = await owner.get('/account');
    assert.deepEqual(bodyOf(reply, status), { error: { code, message } });
    assert.equal(reply.headers.has('retry-after'), status === 503);
    assert.ok(world.logs.some(({ err }) => err?.message === fault.message));
    await expectOutcome(owner.get('/account'), '200');
  }
});
