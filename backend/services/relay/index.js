import { SECOND_MS } from '#contract';
import { findDueRelays, lockRelays, writeRelays } from '../../models/relays.js';
import { afterPairing } from '../../rules/relay/index.js';
import { createContacts } from './contacts.js';
import { createNews } from './news.js';
import { createSwitchboard } from './switchboard.js';
import { createViews, presentCommand } from './views.js';

// Presence is not stored. A command that no process takes in this time has no connected cable.
const HANDOVER_MS = 2 * SECOND_MS;

/** Commands and timed cut-offs. The decisions themselves are in rules/relay. */
export function createRelayService({ store, clock, log, devices, connections }) {
  const handoverMs = store.bus.shared ? HANDOVER_MS : 0;
  const contacts = createContacts({ clock, connections });
  const news = createNews({
    store,
    log,
    onChangedElsewhere: (cableId) => contacts.get(cableId) && reread(cableId),
    onMissed: () => contacts.cableIds().forEach((cableId) => reread(cableId)),
  });
  const board = createSwitchboard({ store, clock, log, contacts, announce: news.announce });

  const check = (cableId, options) =>
    board.submit({ cableId, event: { type: 'check' }, ...options });
  const reread = (cableId) => check(cableId, { reread: true });

  async function idle() {
    await board.idle();
    await news.idle();
  }

  return {
    ...createViews({ store, clock, devices, news }),

    async order(userId, deviceId, { type, durationMin, notAfter }, idempotencyKey) {
      const { key, cableId } = await devices.requireOwned(userId, deviceId);
      const notAfterMs = notAfter ? Date.parse(notAfter) : Infinity;
      const { command, refusal } = await board.submit({
        cableId,
        event: { type: 'request', wish: { type, durationMin: durationMin ?? null, handoverMs } },
        asker: { deviceKey: key, idempotencyKey, notAfterMs },
      });
      if (refusal) throw refusal;
      return presentCommand(command, deviceId);
    },

    connected(cableId) {
      contacts.open(cableId).ready = true;
      check(cableId);
    },

    disconnected: contacts.close,

    report: (cableId, report) =>
      board.submit({ cableId, entry: contacts.open(cableId), event: { type: 'report', report } }),

    async paired(trx, cableId) {
      const states = await lockRelays(trx, store, [cableId]);
      await writeRelays(trx, [[cableId, afterPairing(states.get(cableId))]]);
    },

    async runDue() {
      const now = clock.now();
      // Looking ahead finds a pending command for one of our cables whose notification was lost.
      const due = await findDueRelays(store.db, now + handoverMs);
      const ours = due.filter(({ cableId, dueAt }) => dueAt <= now || contacts.get(cableId));
      await Promise.allSettled([
        ...ours.map(({ cableId }) => reread(cableId)),
        ...contacts.restless().map(({ cableId }) => check(cableId)),
      ]);
    },

    idle,

    async stop() {
      news.stop();
      await idle();
    },
  };
}
