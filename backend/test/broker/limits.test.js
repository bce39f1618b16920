import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect } from 'node:net';
import { PassThrough } from 'node:stream';
import { test } from 'node:test';
import fc from 'fast-check';
import { LIMITS } from '#contract';
import { HEATER, startWithPlug } from '../../../testing/handPlayed.js';
import { healthOf } from '../../../testing/serve.js';
import { createAllowances } from '../../mqtt/allowance.js';
import { gateSocket } from '../../mqtt/packetGate.js';

async function sendRaw(world, bytes) {
  const socket = connect(new URL(world.mqttUrl).port, '127.0.0.1').on('error', () => {});
  socket.resume().write(bytes);
  await new Promise((resolve) => socket.once('close', resolve));
}

test('an oversized packet is refused at its header, before login and before its body', async (t) => {
  const { world } = await startWithPlug(t);
  await sendRaw(world, Buffer.from([0x10, 0xff, 0xff, 0xff, 0x7f]));
  assert.equal((await healthOf(world)).counters.oversizedPackets, 1);
});

test('after login a packet just under the limit passes, and one over it closes the connection', async (t) => {
  const { plug, cable, read } = await startWithPlug(t);
  const padded = (bytes) => JSON.stringify({ ENERGY: HEATER }).padEnd(bytes);
  await plug.tell('tele', 'SENSOR', padded(LIMITS.mqttPacketBytes - 100));
  assert.equal((await read()).latest.activePowerW, 1200);

  plug.publish(`tele/${cable.mqtt.topic}/SENSOR`, padded(LIMITS.mqttPacketBytes));
  await plug.closed;
});

test('bytes that are not MQTT, or a publish before login, end only their own connection', async (t) => {
  const { world, plug, read } = await startWithPlug(t);
  await sendRaw(world, Buffer.from('\x00\x02garbage'));
  await sendRaw(world, Buffer.from([0x30, 4, 0, 1, 0x61, 0x62]));
  await plug.tellEnergy(HEATER);
  assert.equal((await read()).latest.activePowerW, 1200);
});

test('a cable that floods is cut off and named, its neighbour is not, and it may return', async (t) => {
  const { world, plug, read } = await startWithPlug(t);
  const other = await world.addCable({ simulated: false });
  const flooder = await world.playTasmota(other);
  for (let sent = 0; sent < 2000; sent += 1)
    flooder.publish(`tele/${other.mqtt.topic}/STATE`, '{}');
  await flooder.closed;

  assert.match(
    world.logs.find((line) => line.cable === other.mqtt.username).msg,
    /over 20 messages/,
  );
  await plug.tellEnergy(HEATER);
  assert.equal((await read()).latest.activePowerW, 1200);
  await (await world.playTasmota(other)).tellRelay('ON');
});

test('reconnecting over and over does not renew the allowance each time', () => {
  const allowanceFor = createAllowances({ messagesPerSecond: 20, messageBurst: 200 });
  const now = Date.UTC(2027, 0, 1);
  const passedPerConnection = Array.from({ length: 4 }, () => {
    const spend = allowanceFor('flooder', now);
    let passed = 0;
    while (spend(now)) passed += 1;
    return passed;
  });
  assert.deepEqual(passedPerConnection, [200, 20, 0, 0]);
});

test('a cable cannot pile up subscriptions, however many it puts in a packet', async (t) => {
  const { plug, cable, read } = await startWithPlug(t);
  const filters = Array.from({ length: 100 }, (_, index) => `tele/${cable.mqtt.topic}/${index}`);
  const { granted } = await new Promise((resolve) =>
    plug.subscribe(filters, (_error, _granted, packet) => resolve(packet)),
  );
  assert.equal(granted.filter((qos) => qos === 0).length, 31);

  await plug.tellEnergy(HEATER);
  assert.equal((await read()).latest.activePowerW, 1200);
});

test('the gate finds every packet, however the stream is cut into chunks', () => {
  const packetOf = (bodyBytes) => {
    const length = bodyBytes < 128 ? [bodyBytes] : [(bodyBytes % 128) | 0x80, bodyBytes >> 7];
    return Buffer.concat([Buffer.from([0x30, ...length]), Buffer.alloc(bodyBytes, 0xff)]);
  };
  const sizes = fc.array(fc.nat(400), { minLength: 1 });
  fc.assert(
    fc.property(sizes, fc.integer({ min: 1, max: 300 }), (bodySizes, chunkBytes) => {
      const packets = bodySizes.map(packetOf);
      const bytes = Buffer.concat(packets);
      const socket = new PassThrough();
      const found = [];
      gateSocket(socket, {
        admit: (size) => found.push(size),
        whenRoom: () => null,
        putOff: () => false,
      });
      for (let from = 0; from < bytes.length; from += chunkBytes) {
        socket.push(bytes.subarray(from, from + chunkBytes));
        socket.read();
      }
      assert.deepEqual(
        found,
        packets.map((packet) => packet.length),
      );
    }),
    { seed: 3 },
  );
});

test('the gate reads nothing while the queue is full, and goes on when it has room', async () => {
  const socket = new PassThrough();
  let makeRoom;
  let room = new Promise((resolve) => (makeRoom = resolve));
  gateSocket(socket, { admit: () => true, whenRoom: () => room, putOff: () => false });
  socket.push(Buffer.from([0xc0, 0]));
  await once(socket, 'readable');
  assert.equal(socket.read(), null);

  room = null;
  makeRoom();
  await once(socket, 'readable');
  assert.deepEqual([...socket.read()], [0xc0, 0]);
});
