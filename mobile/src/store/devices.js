import { createSlice, isAnyOf, original } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { devicesApi } from '../api/devices';
import { toMs } from '../utils/time';
import { isAhead, withCommand } from './commandOrder';
import { appRestored, backendChosen, sessionEnded } from './session';

const { listDevices, getDevice, addDevice, editDevice, removeDevice } = devicesApi.endpoints;

/**
 * The one copy of each device. `listed` says that the whole list is known, from the backend or
 * the cache. `stamps` holds, also for removed devices, when the last word on each arrived.
 */
const initialState = { listed: false, ids: [], byId: {}, stamps: {} };

/** A request made after the last word arrived is newer. Of two that overlapped, the later read. */
function isNewer(state, id, reply, command) {
  const stamp = state.stamps[id];
  if (!stamp || reply.askedMs > stamp.answeredMs) return true;
  if (command !== undefined && isAhead(state.byId[id]?.command, command)) return false;
  return reply.serverMs >= stamp.serverMs;
}

function put(state, device, reply) {
  const { id } = device;
  if (!isNewer(state, id, reply, device.command)) return;
  const held = original(state).byId[id];
  if (!held) state.ids.push(id);
  // What did not change keeps its identity, so nothing that shows it renders again.
  state.byId[id] = copyWithStructuralSharing(held, device);
  state.stamps[id] = reply;
}

function drop(state, id, { answeredMs }) {
  state.ids = state.ids.filter((other) => other !== id);
  delete state.byId[id];
  state.stamps[id] = { answeredMs, serverMs: Infinity };
}

function putList(state, devices, reply) {
  const listedIds = new Set(devices.map(({ id }) => id));
  devices.forEach((device) => put(state, device, reply));
  state.ids
    .filter((id) => !listedIds.has(id) && isNewer(state, id, reply))
    .forEach((id) => drop(state, id, reply));
  const ids = [...new Set([...listedIds, ...state.ids])].filter((id) => id in state.byId);
  state.ids = copyWithStructuralSharing(original(state).ids, ids);
  state.listed = true;
}

const bringsDevice = isAnyOf(
  getDevice.matchFulfilled,
  addDevice.matchFulfilled,
  editDevice.matchFulfilled,
);

const isAboutOneDevice = isAnyOf(
  getDevice.matchRejected,
  editDevice.matchRejected,
  removeDevice.matchRejected,
);

const saysDeviceIsGone = (action) =>
  removeDevice.matchFulfilled(action) ||
  (isAboutOneDevice(action) && action.payload?.code === 'not_found');

export const devicesSlice = createSlice({
  name: 'devices',
  initialState,
  reducers: {
    commandReceived: {
      prepare: (command) => ({ payload: command, meta: { answeredMs: performance.now() } }),
      reducer(state, { payload: command, meta: { answeredMs } }) {
        const id = command.deviceId;
        const held = original(state).byId[id];
        if (!held || !isAhead(command, held.command)) return;
        const serverMs = Math.max(state.stamps[id]?.serverMs ?? 0, toMs(command.updatedAt));
        state.byId[id] = withCommand(held, command);
        state.stamps[id] = { answeredMs, serverMs };
      },
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(appRestored, (state, { payload: { cache } }) => {
        if (!cache) return;
        state.listed = true;
        for (const { cachedAt, device } of cache.devices) {
          put(state, device, { serverMs: toMs(cachedAt), answeredMs: -Infinity });
        }
      })
      .addMatcher(isAnyOf(sessionEnded, backendChosen), () => initialState)
      .addMatcher(listDevices.matchFulfilled, (state, { payload, meta }) =>
        putList(state, payload.devices, meta.baseQueryMeta),
      )
      .addMatcher(bringsDevice, (state, { payload, meta }) =>
        put(state, payload, meta.baseQueryMeta),
      )
      .addMatcher(saysDeviceIsGone, (state, { meta: { arg, baseQueryMeta } }) =>
        drop(state, arg.originalArgs.deviceId ?? arg.originalArgs, baseQueryMeta),
      ),
  selectors: {
    selectListed: (state) => state.listed,
    selectDeviceIds: (state) => state.ids,
    selectDevicesById: (state) => state.byId,
    selectDevice: (state, deviceId) => state.byId[deviceId],
  },
});

export const { commandReceived } = devicesSlice.actions;

export const { selectListed, selectDeviceIds, selectDevicesById, selectDevice } =
  devicesSlice.selectors;
