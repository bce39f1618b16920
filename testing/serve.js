import { ANY_PORTS, openTerminal } from './cli.js';
import { createStorage } from './storage.js';

/** For tests that kill or starve a real `serve`: `serve(flags)` starts one more on the same store. */
export async function prepareServe(t, createStore = createStorage) {
  // Opened first, so that its processes are stopped before their store goes.
  const terminal = openTerminal(t);
  const { settings: storage, remove } = await createStore();
  t.after(remove);
  const storeFlags = storage.dataDir
    ? ['--data', storage.dataDir]
    : ['--database-url', storage.databaseUrl];
  return {
    storage,
    terminal,
    storeFlags,
    serve: (flags = []) => terminal.start(['serve', ...ANY_PORTS, ...storeFlags, ...flags]),
    provision: () => terminal.provision('tasmota', ...storeFlags),
  };
}

export const healthOf = async ({ url }) => (await fetch(`${url}/health`)).json();
