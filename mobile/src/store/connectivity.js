import { createSlice } from '@reduxjs/toolkit';

/** `link` is 'online', 'no_internet' (the phone has no network) or 'no_backend' (no answer). */
export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { link: 'online', hasNetwork: true, foreground: true },
  reducers: {
    networkChanged(state, { payload: hasNetwork }) {
      if (hasNetwork === state.hasNetwork) return;
      state.hasNetwork = hasNetwork;
      state.link = hasNetwork ? 'online' : 'no_internet';
    },
    // An answer outranks the phone's opinion: a backend on loopback needs no network.
    backendAnswered(state) {
      state.link = 'online';
    },
    backendSilent(state) {
      // The system cuts the sockets of an app in the background; that is not the backend's fault.
      if (state.foreground) state.link = state.hasNetwork ? 'no_backend' : 'no_internet';
    },
    foregroundChanged(state, { payload: foreground }) {
      state.foreground = foreground;
    },
  },
  selectors: {
    selectLink: (state) => state.link,
    selectForeground: (state) => state.foreground,
  },
});

export const { networkChanged, backendAnswered, backendSilent, foregroundChanged } =
  connectivitySlice.actions;

export const { selectLink, selectForeground } = connectivitySlice.selectors;
