import { state } from './state';

export const secureStore = {
  getItemAsync: async (key) => state.keychain.get(key) ?? null,
  async setItemAsync(key, text) {
    if (!/^[\w.-]+$/.test(key) || typeof text !== 'string') throw new Error('Invalid item');
    state.keychain.set(key, text);
  },
  deleteItemAsync: async (key) => void state.keychain.delete(key),
};

const felt = (kind) => async (style) => void state.haptics.push(style ?? kind);

export const haptics = {
  ImpactFeedbackStyle: { Light: 'light', Medium: 'medium', Heavy: 'heavy' },
  NotificationFeedbackType: { Success: 'success', Warning: 'warning', Error: 'error' },
  impactAsync: felt('medium'),
  notificationAsync: felt('success'),
  selectionAsync: felt('selection'),
};

const open = async (url) => void state.openedPages.push(url);

export const webBrowser = { openBrowserAsync: open };

export const linking = {
  openSettings: async () => void (state.openedSettings += 1),
};
