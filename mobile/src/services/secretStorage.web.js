/** A browser has no secure store, so tokens last only as long as the tab. */
export const secretStorage = {
  getItem: async (key) => window.sessionStorage.getItem(key),
  setItem: async (key, text) => window.sessionStorage.setItem(key, text),
  removeItem: async (key) => window.sessionStorage.removeItem(key),
};
