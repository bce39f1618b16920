import { deadlineOf, decide } from '../../rules/relay/index.js';
import { createLane } from './lane.js';
import { createLedger } from './ledger.js';

// While storage stalls, a cable with more reports waiting is dropped, and tells afresh on return.
const BACKLOG_LIMIT = 256;

/**
 * Takes events to the rules: lock the row, decide, commit, and only then act. A job is
 * `{ cableId, event }`, with `entry` if it came over a connection, `asker` if a user sent it, and
 * `reread` if the copy of the stored state may be old.
 */
export function createSwitchboard({ store, clock, log, contacts, announce }) {
  const commit = createLedger({ store, clock, decideFor });
  const lane = createLane({ shortcut, runRound });
  let failing = false;

  const entryOf = (job) => job.entry ?? contacts.get(job.cableId);

  function decideFor(job, state) {
    const entry = entryOf(job);
    const reachable = Boolean(contacts.connectionOf(entry));
    const known = { state, contact: entry?.contact ?? null, reachable };
    return Object.assign(decide(known, job.event, clock.now()), { entry });
  }

  /** Settles a job from memory when it changes nothing and sends nothing. */
  function shortcut(job) {
    const state = contacts.get(job.cableId)?.state;
    if (!state || job.reread || job.asker) return false;
    const decision = decideFor(job, state);
    if (decision.state !== state || decision.orders.length > 0 || decision.reset) return false;
    contacts.remember(job.cableId, decision.entry, decision);
    return true;
  }

  function write(cableId, { entry, orders, commands }) {
    const connection = contacts.connectionOf(entry);
    const sent = commands.findLast(({ status }) => status === 'sent');
    const inTime = !sent || clock.now() < deadlineOf(sent);
    const written = inTime && connection && orders.filter(connection.send).length > 0;
    if (!sent) return;
    if (!written)
      lane.add({ cableId, event: { type: 'unsent', number: sent.number }, reread: true });
    for (const { event } of lane.jobsOf(cableId)) event.beforeOrders = true;
  }

  function act(cableId, decision) {
    const { entry, reset, orders } = decision;
    contacts.remember(cableId, entry, decision);
    if (orders.length > 0) write(cableId, decision);
    if (reset) contacts.reset(entry);
  }

  async function runRound(jobs) {
    let outcome;
    try {
      outcome = await commit(jobs);
    } catch (error) {
      if (!failing) log.error({ err: error }, 'Relay changes cannot be stored, so none is made');
      failing = true;
      jobs.map(entryOf).filter(Boolean).forEach(contacts.distrust);
      throw error;
    }
    const { results, changed } = outcome;
    results.forEach(({ decision }, index) => decision && act(jobs[index].cableId, decision));
    if (changed.length > 0) {
      if (failing) log.info('Relay changes are being stored again');
      failing = false;
      announce(changed);
    }
    return results;
  }

  return {
    /** Returns a promise only if the job needs the store. */
    submit(job) {
      const backlog = lane.jobsOf(job.cableId).length;
      if (backlog === 0 && shortcut(job)) return undefined;
      if (backlog < BACKLOG_LIMIT || job.asker) return lane.add(job);
      if (job.entry) contacts.reset(job.entry);
      return undefined;
    },
    idle: lane.idle,
  };
}
