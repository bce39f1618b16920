import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { progressOf } from '../../utils/commandProgress';
import { selectNowMs } from '../clock';
import { selectLink } from '../connectivity';
import { selectDevice } from '../devices';
import { backendChosen, sessionEnded } from '../session';

/**
 * What only this phone knows: its last tap on each device, and which device is in view. The
 * commands that the backend has accepted are kept with their device.
 */
const initialState = { attempts: {}, deviceInView: null };

export const commandsSlice = createSlice({
  name: 'commands',
  initialState,
  reducers: {
    attemptStarted(state, { payload: attempt }) {
      state.attempts[attempt.deviceId] = { ...attempt, stage: 'sending' };
    },
    attemptEnded(state, { payload: { deviceId, key, ...ending } }) {
      if (state.attempts[deviceId]?.key === key) Object.assign(state.attempts[deviceId], ending);
    },
    deviceEnteredView(state, { payload: deviceId }) {
      state.deviceInView = deviceId;
    },
    deviceLeftView(state, { payload: deviceId }) {
      if (state.deviceInView === deviceId) state.deviceInView = null;
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(sessionEnded, backendChosen), () => initialState),
  selectors: {
    selectAttempts: (state) => state.attempts,
    selectDeviceInView: (state) => state.deviceInView,
  },
});

export const { attemptStarted, attemptEnded, deviceEnteredView, deviceLeftView } =
  commandsSlice.actions;

export const { selectAttempts, selectDeviceInView } = commandsSlice.selectors;

export function selectProgress(state, deviceId) {
  const device = selectDevice(state, deviceId);
  if (!device) return null;
  const known = {
    command: device.command,
    attempt: selectAttempts(state)[deviceId],
    heardMs: state.devices.stamps[deviceId]?.serverMs,
  };
  return progressOf(known, { nowMs: selectNowMs(state), link: selectLink(state) });
}
