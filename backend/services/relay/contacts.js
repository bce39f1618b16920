import { afterMissedReport, isAtRest, newContact } from '../../rules/relay/index.js';

/**
 * The cables that talk to this process. An entry holds what was heard on one connection, and a
 * copy of the stored state by which routine telemetry is judged without a query.
 */
export function createContacts({ clock, connections }) {
  const entries = new Map();
  const restless = new Set();

  const isCurrent = (entry) => entries.get(entry.cableId) === entry;
  const connectionOf = (entry) =>
    entry?.ready && isCurrent(entry) ? connections.get(entry.cableId) : undefined;

  function review(entry) {
    const rests = entry.state && isAtRest(entry.state, entry.contact);
    if (rests || !isCurrent(entry)) restless.delete(entry);
    else restless.add(entry);
  }

  function close(cableId) {
    restless.delete(entries.get(cableId));
    entries.delete(cableId);
  }

  function open(cableId) {
    if (!entries.has(cableId)) {
      entries.set(cableId, {
        cableId,
        contact: newContact(clock.now()),
        state: null,
        ready: false,
      });
    }
    return entries.get(cableId);
  }

  return {
    open,
    close,
    get: (cableId) => entries.get(cableId),
    cableIds: () => [...entries.keys()],
    /** Those for which time alone may bring a decision. */
    restless: () => [...restless],
    connectionOf,

    reset(entry) {
      const connection = connectionOf(entry);
      entry.ready = false;
      connection?.reset();
    },

    remember(cableId, entry, { state, contact }) {
      if (entry) entry.contact = contact;
      const current = entries.get(cableId);
      if (!current) return;
      current.state = state;
      review(current);
    },

    /** After a failed commit, neither the copy of the state nor what was heard is complete. */
    distrust(entry) {
      Object.assign(entry, { state: null, contact: afterMissedReport(entry.contact) });
      review(entry);
    },
  };
}
