import { createSlice } from '@reduxjs/toolkit';
import { appRestored } from './session';

/** The backend's clock, as an offset from the phone's, which may be wrong. */
export const clockSlice = createSlice({
  name: 'clock',
  initialState: { offsetMs: 0, phoneMs: 0 },
  reducers: {
    ticked(state, { payload: phoneMs }) {
      state.phoneMs = phoneMs;
    },
    // The backend read its clock some time between question and answer. The offset moves only as
    // far as that demands, so a slow reply does not make a countdown jump.
    serverTimeSeen(state, { payload: { serverMs, askedMs, phoneMs } }) {
      state.offsetMs = Math.max(serverMs - phoneMs, Math.min(state.offsetMs, serverMs - askedMs));
      state.phoneMs = phoneMs;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(appRestored, (state, { payload: { cache } }) => {
      state.offsetMs = cache?.clockOffsetMs ?? 0;
    }),
  selectors: { selectNowMs: (state) => state.phoneMs + state.offsetMs },
});

export const { ticked, serverTimeSeen } = clockSlice.actions;

export const { selectNowMs } = clockSlice.selectors;
