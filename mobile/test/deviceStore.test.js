import fc from 'fast-check';
import { clockSlice, serverTimeSeen } from '../src/store/clock';
import { commandReceived, devicesSlice } from '../src/store/devices';
import { deviceStatusOf } from '../src/utils/deviceStatus';
import { toIso } from '../src/utils/time';

const T0 = Date.UTC(2026, 0, 6, 10);
const at = (seconds) => toIso(T0 + seconds * 1000);

const heater = {
  id: 'heater',
  online: true,
  lastSeenAt: at(0),
  accuracyClass: 'good',
  relayState: 'on',
  relayChangedAt: null,
  latest: { at: at(0), activePowerW: 1240 },
  command: null,
  cutoff: null,
};

const command = (type, status, createdS, updatedS) => ({
  id: type,
  deviceId: 'heater',
  type,
  status,
  createdAt: at(createdS),
  updatedAt: at(updatedS),
});

/** What the backend knew, second by second, while the heater was switched off and on again. */
const TRUTH = [
  heater,
  { ...heater, command: command('relay_off', 'pending', 1, 1) },
  { ...heater, command: command('relay_off', 'sent', 1, 2) },
  { ...heater, command: command('relay_off', 'confirmed', 1, 3), relayState: 'off' },
  { ...heater, command: command('relay_on', 'sent', 4, 4), relayState: 'off' },
  { ...heater, command: command('relay_on', 'confirmed', 4, 5) },
];

const reply = (endpointName, payload, second, askedMs = -1) => ({
  type: 'api/executeQuery/fulfilled',
  payload,
  meta: {
    arg: { endpointName },
    requestId: 'request',
    requestStatus: 'fulfilled',
    baseQueryMeta: { serverMs: T0 + second * 1000, askedMs, answeredMs: performance.now() },
  },
});

const WAYS = {
  list: (second) => reply('listDevices', { devices: [TRUTH[second]] }, second),
  detail: (second) => reply('getDevice', TRUTH[second], second),
  command: (second) => commandReceived(TRUTH[second].command),
};

const after = (...actions) => actions.reduce(devicesSlice.reducer, undefined);

test('in whatever order replies arrive, the command shown is the newest that was heard', () => {
  const anyReply = fc.tuple(fc.constantFrom(...Object.keys(WAYS)), fc.integer({ min: 1, max: 5 }));
  const showsNewest = (replies) => {
    const state = after(WAYS.list(0), ...replies.map(([way, second]) => WAYS[way](second)));
    const newest = TRUTH[Math.max(0, ...replies.map(([, second]) => second))];
    expect(state.byId.heater.command).toEqual(newest.command);
    if (newest.command?.status === 'confirmed') {
      expect(state.byId.heater.relayState).toBe(newest.relayState);
    }
  };
  fc.assert(fc.property(fc.array(anyReply, { maxLength: 8 }), showsNewest), {
    seed: 1,
    numRuns: 300,
  });
});

test('a later request wins even if the backend has gone back in time, as after a restore', () => {
  const state = after(WAYS.list(3), reply('getDevice', TRUTH[0], 0, performance.now() + 1000));
  expect(state.byId.heater).toEqual(heater);
});

test('a list that was read before a device was added does not drop it', () => {
  const state = after(WAYS.detail(2), reply('listDevices', { devices: [] }, 1));
  expect(state.ids).toEqual(['heater']);
});

test('a poll that changes nothing leaves the devices the very same objects', () => {
  const before = after(WAYS.list(3));
  const copy = JSON.parse(JSON.stringify(TRUTH[3]));
  const state = devicesSlice.reducer(before, reply('listDevices', { devices: [copy] }, 13));
  expect(state.ids).toBe(before.ids);
  expect(state.byId).toBe(before.byId);
});

test('watts from before a confirmed switch, or over two minutes old, are not live', () => {
  const statusAt = (device, second) =>
    deviceStatusOf(device, { nowMs: T0 + second * 1000, link: 'online' });
  const switched = after(WAYS.list(0), WAYS.command(3)).byId.heater;
  const silentMeter = { ...heater, lastSeenAt: at(120) };

  expect(statusAt(switched, 4)).toMatchObject({ reading: 'superseded', live: false });
  expect(statusAt(silentMeter, 120)).toMatchObject({ reading: 'live', live: true });
  expect(statusAt(silentMeter, 121)).toMatchObject({ presence: 'online', live: false });
});

test('a slow reply does not move a clock offset that a quick one has found', () => {
  const quick = serverTimeSeen({ askedMs: 0, serverMs: 5020, phoneMs: 20 });
  const slow = serverTimeSeen({ askedMs: 100, serverMs: 5200, phoneMs: 9000 });
  expect([quick, slow].reduce(clockSlice.reducer, undefined).offsetMs).toBe(5000);
});
