import { LIMITS, SECOND_MS } from '#contract';
import { expire, offer, request, takeBack } from './command.js';
import { hearOff, hearOn, honourCutoff } from './cutoff.js';
import { ask } from './orders.js';
import { judge, seekProof } from './outcome.js';
import { BLANK_STATE, inDoubt, timerInPlay } from './state.js';
import { distrustTimer, hearTimer, keepClearing } from './timer.js';

export * from './state.js';

const STATE_KEYS = Object.keys(BLANK_STATE);

function hearBoot({ state, contact, now }, { rebooted, uptimeS }) {
  const uptimeFell = uptimeS < contact.uptimeS;
  if (uptimeS !== undefined)
    Object.assign(contact, { uptimeS, bootedAt: now - uptimeS * SECOND_MS });
  if (!rebooted && !uptimeFell) return;
  contact.timer = null;
  distrustTimer(state);
}

function hearRelay({ state, contact, now }, relay) {
  Object.assign(contact, { relayHeard: true, missed: false });
  if (relay === state.relay) return;
  if (state.relay !== 'unknown') state.relayChangedAt = now;
  state.relay = relay;
  // On a Shelly, whatever switches the relay may also end the timer.
  contact.timer = null;
}

function hear(turn, { report, beforeOrders }) {
  const { state } = turn;
  const relayBefore = state.relay;
  hearBoot(turn, report);
  if (report.relay) hearRelay(turn, report.relay);
  if (report.relay === 'off') hearOff(turn, relayBefore);
  hearTimer(turn, report);
  if (state.command?.status === 'sent' && !beforeOrders) judge(turn, report, relayBefore);
  if (report.relay === 'on') hearOn(turn);
}

const EVENTS = {
  request: (turn, { wish }) => request(turn, wish),
  report: hear,
  unsent: (turn, { number }) => takeBack(turn, number),
  check: () => {},
};

function passTime(turn) {
  const { state, now } = turn;
  expire(turn);
  if (!inDoubt(state, now)) state.doubt = null;
  if (!timerInPlay(state, now)) state.timerUntil = null;
}

/**
 * An order that got no answer may sit in a stalled socket, and must never arrive later. A restore
 * that the owner took over is the exception: the owner's command follows it down the same socket.
 */
function holdsOverdueOrder({ state: { command }, contact: { awaiting, armingSince }, now }) {
  if (armingSince !== null && now - armingSince >= LIMITS.commandTimeoutMs) return true;
  return awaiting !== null && awaiting !== command?.number && awaiting !== command?.replaces;
}

function pursue(turn) {
  const { state, contact } = turn;
  if (contact.armingSince !== null) ask(turn, 'askTimer');
  else if (state.command) seekProof(turn);
  else if (state.cutoff) honourCutoff(turn);
  else if (state.doubt || contact.missed) ask(turn, 'askRelay');
  else if (state.timerUntil !== null) keepClearing(turn);
}

/**
 * Every decision about a cable's relay. `contact` is null where this process has no connection to
 * the cable, and `reachable` says whether that connection takes orders. The events are:
 *
 * - `{ type: 'request', wish: { type, durationMin, handoverMs } }` from the owner
 * - `{ type: 'report', report, beforeOrders }` from the cable; `beforeOrders` marks one that
 *   arrived before our last orders were written, and so cannot answer them
 * - `{ type: 'unsent', number }` when a command could not be written after all
 * - `{ type: 'check' }` when time has passed, or the connection or the stored state is new
 *
 * The caller stores `state` (the same object if nothing changed) and `commands` (one entry for
 * each change of status), and only then writes `orders` or resets the connection.
 */
export function decide({ state, contact, reachable }, event, now) {
  // The rules below work on these copies, and replace a nested value rather than change it.
  const turn = {
    state: { ...state },
    contact: contact && { ...contact },
    reachable,
    now,
    report: event.report,
    commands: [],
    orders: [],
    reset: false,
    refusal: null,
  };
  passTime(turn);
  if (reachable && holdsOverdueOrder(turn)) Object.assign(turn, { reset: true, reachable: false });
  EVENTS[event.type](turn, event);
  offer(turn);
  if (turn.reachable) pursue(turn);

  if (STATE_KEYS.every((key) => turn.state[key] === state[key])) turn.state = state;
  return turn;
}
