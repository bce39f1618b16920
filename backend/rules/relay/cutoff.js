import { SECOND_MS } from '#contract';
import { begin, offer } from './command.js';
import { ask } from './orders.js';
import { inDoubt } from './state.js';
import { armTimer, distrustTimer, driftMsOf, timerIsRight } from './timer.js';

const TRIES_PER_CONNECTION = 3;
const RESTORE_AGAIN_MS = 5 * SECOND_MS;
// With less than this left, the restore comes about as soon as a new timer would.
const SHORTEST_TIMER_MS = 5 * SECOND_MS;
// How long a cable that is back gets to tell its uptime and timer.
const EVIDENCE_WAIT_MS = 10 * SECOND_MS;

/** A timer that may be running gets a moment to do the job and say so. */
function isOverdue({ state: { cutoff }, contact: { timer, bootedAt }, now }) {
  const mayRun = cutoff.armedAt !== null && timer !== 'clear' && !(bootedAt > cutoff.armedAt);
  return now >= cutoff.restoreAt + (mayRun ? SECOND_MS + driftMsOf(cutoff) : 0);
}

const wasAway = ({ state, contact }) => contact.since >= state.cutoff.restoreAt;

/** Power is on, whoever did it: the cut-off is over, unless an order to cut may be on its way. */
export function hearOn({ state, contact }) {
  const { command } = state;
  if (command?.type === 'timed_cutoff' && command.status === 'sent') {
    // Should this one fail, there is no older cut-off to fall back to.
    const { before } = command;
    if (before.cutoff) state.command = { ...command, before: { ...before, cutoff: null } };
  } else if (contact.armingSince === null) state.cutoff = null;
}

export function hearOff(turn, relayBefore) {
  const { state, now } = turn;
  if (inDoubt(state, now) && relayBefore !== 'off') {
    Object.assign(state, { cutoff: state.doubt.cutoff, doubt: null });
  }
  // We watched its time pass and the relay stayed off, so uptime proves nothing later.
  if (state.cutoff && !wasAway(turn) && isOverdue(turn)) distrustTimer(state);
}

function keepTimerSet(turn) {
  const { state, contact, now } = turn;
  if (state.cutoff.restoreAt - now < SHORTEST_TIMER_MS) return;
  if (contact.timer === null) ask(turn, 'askTimer');
  else if (contact.timer !== 'missing' && !timerIsRight(turn)) {
    if (contact.rearms >= TRIES_PER_CONNECTION) return;
    contact.rearms += 1;
    distrustTimer(state);
    armTimer(turn);
  }
}

/** For a cable that is off after its time: 'ran', 'failed', or 'unsure' while it is being asked. */
function ownTimerVerdict(turn) {
  const { state, contact, now } = turn;
  const { bootedAt, timer } = contact;
  if (state.cutoff.armedAt === null || !wasAway(turn)) return 'failed';
  if (bootedAt > state.cutoff.armedAt || timer === 'running') return 'failed';
  if ((bootedAt === null || timer === null) && now - contact.since < EVIDENCE_WAIT_MS) {
    ask(turn, bootedAt === null ? 'askRelay' : 'askTimer');
    return 'unsure';
  }
  return bootedAt === null ? 'failed' : 'ran';
}

function restore(turn) {
  const { contact, now } = turn;
  if (contact.restores >= TRIES_PER_CONNECTION) return;
  if (contact.restores > 0 && now - contact.restoredAt < RESTORE_AGAIN_MS) return;
  Object.assign(contact, { restores: contact.restores + 1, restoredAt: now });
  begin(turn, { type: 'relay_on', origin: 'restore' });
  offer(turn);
}

/** Sees to it that power comes back, going only by what was heard on this connection. */
export function honourCutoff(turn) {
  const { state, contact, now } = turn;
  if (!contact.relayHeard || state.relay !== 'off') ask(turn, 'askRelay');
  else if (now < state.cutoff.restoreAt) keepTimerSet(turn);
  else if (isOverdue(turn)) {
    const verdict = ownTimerVerdict(turn);
    // Power came back while it was away, and someone has switched it off since.
    if (verdict === 'ran') state.cutoff = null;
    if (verdict === 'failed') restore(turn);
  }
}
