import assert from 'node:assert/strict';
import { once } from 'node:events';
import { PassThrough } from 'node:stream';
import { test } from 'node:test';
import { gateSocket } from '../../mqtt/packetGate.js';
import { createSweeps } from '../../mqtt/sweeps.js';
import { eventually } from '../../../testing/eventually.js';

const PING = Buffer.from([0xc0, 0]);

test('a quiet fleet is read at once, a busy one in sweeps, and then at once again', async () => {
  const putOff = createSweeps();
  const counts = { now: 0, swept: 0, putOff: 0 };
  const arrive = () => {
    const later = putOff(() => (counts.swept += 1));
    counts[later ? 'putOff' : 'now'] += 1;
    return later;
  };
  assert.equal(arrive(), false);

  await eventually(() => assert.ok(Array.from({ length: 50 }, arrive).every(Boolean)));
  await eventually(() => assert.equal(arrive(), false));
  assert.equal(counts.swept, counts.putOff);
});

test('what a cable sent just before it hung up is still read, though it was put off', async () => {
  const socket = new PassThrough();
  const putOff = (read) => Boolean(setImmediate(read));
  gateSocket(socket, { admit: () => true, whenRoom: () => null, putOff });
  const chunks = [];
  socket.on('readable', () => {
    for (let chunk = socket.read(); chunk; chunk = socket.read()) chunks.push(chunk);
  });
  socket.write(PING);
  await once(socket, 'readable');
  assert.deepEqual(chunks, []);

  await once(socket.end(PING), 'end');
  assert.deepEqual(Buffer.concat(chunks), Buffer.concat([PING, PING]));
});
