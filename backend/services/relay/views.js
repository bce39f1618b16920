import { isUnfinished, SECOND_MS } from '#contract';
import { findNewestCommands, findOwnedCommand, listCommands } from '../../models/commands.js';
import { readRelays } from '../../models/relays.js';
import { Refusal } from '../../refusal.js';
import { BLANK_STATE, viewOf } from '../../rules/relay/index.js';
import { toIso } from '../../time.js';

export const presentCommand = (command, deviceId) => ({
  id: command.id,
  deviceId,
  type: command.type,
  durationMin: command.durationMin,
  restoreAt: toIso(command.restoreAt),
  status: command.status,
  errorCode: command.errorCode,
  origin: command.origin,
  createdAt: toIso(command.createdAt),
  sentAt: toIso(command.sentAt),
  updatedAt: toIso(command.updatedAt),
});

/** Everything that only reads. */
export function createViews({ store, clock, devices, news }) {
  async function describe(deviceRows) {
    if (deviceRows.length === 0) return new Map();
    const keys = deviceRows.map(({ key }) => key);
    const cableIds = deviceRows.map(({ cableId }) => cableId);
    // Commands first: a confirmed command is then never shown beside the relay state before it.
    const commands = await findNewestCommands(store.db, store, keys);
    const newest = new Map(commands.map((command) => [command.deviceKey, command]));
    const states = await readRelays(store.db, store, cableIds);

    return new Map(
      deviceRows.map(({ id, key, cableId }) => {
        const view = viewOf(states.get(cableId) ?? BLANK_STATE, clock.now());
        view.relayChangedAt = toIso(view.relayChangedAt);
        if (view.cutoff) view.cutoff.restoreAt = toIso(view.cutoff.restoreAt);
        view.command = newest.has(key) ? presentCommand(newest.get(key), id) : null;
        return [id, view];
      }),
    );
  }

  async function list(userId, deviceId) {
    const { key } = await devices.requireOwned(userId, deviceId);
    const commands = await listCommands(store.db, key);
    return { commands: commands.map((command) => presentCommand(command, deviceId)) };
  }

  async function requireCommand(userId, id) {
    const command = await findOwnedCommand(store.db, userId, id);
    if (!command) throw new Refusal('not_found');
    return command;
  }

  async function waitForChange(userId, { id, cableId, status }, waitMs, signal) {
    let over = signal.aborted;
    let wake;
    const end = () => {
      over = true;
      wake();
    };
    const timer = setTimeout(end, waitMs);
    const stopListening = news.listen(cableId, () => wake());
    signal.addEventListener('abort', end);
    try {
      for (;;) {
        // Listening starts before each read, so no change can fall between the two.
        const woken = new Promise((resolve) => (wake = resolve));
        const command = await requireCommand(userId, id);
        if (command.status !== status || over) return command;
        await woken;
      }
    } finally {
      clearTimeout(timer);
      stopListening();
      signal.removeEventListener('abort', end);
    }
  }

  async function follow(userId, id, { after, wait }, signal) {
    let command = await requireCommand(userId, id);
    if (wait > 0 && command.status === after && isUnfinished(command)) {
      command = await waitForChange(userId, command, wait * SECOND_MS, signal);
    }
    return presentCommand(command, command.deviceId);
  }

  return { describe, list, follow };
}
