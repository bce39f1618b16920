import { LIMITS, MINUTE_MS } from '#contract';
import { send } from './orders.js';
import { deadlineOf, timerInPlay } from './state.js';
import { armTimer, clearTimer } from './timer.js';

export const wantedBy = (command) => (command.type === 'relay_on' ? 'on' : 'off');

function record(turn, command) {
  turn.state.command = { ...command, updatedAt: turn.now };
  turn.commands.push(turn.state.command);
}

export function finish(turn, status, errorCode = null) {
  record(turn, { ...turn.state.command, status, errorCode });
  turn.state.command = null;
}

/** `handoverMs` is how long another process gets to take the command to its cable. */
export function begin(turn, { type, durationMin = null, origin, handoverMs = 0, replaces }) {
  const { state, now } = turn;
  state.commandCount += 1;
  record(turn, {
    number: state.commandCount,
    type,
    durationMin,
    restoreAt: durationMin && now + durationMin * MINUTE_MS,
    origin,
    status: 'pending',
    errorCode: null,
    createdAt: now,
    sentAt: null,
    offeredUntil: now + handoverMs,
    replaces,
  });
}

/** The owner can take over from a restore, but not from another command. */
export function request(turn, wish) {
  const { command } = turn.state;
  if (command?.origin === 'user') {
    turn.refusal = 'command_in_progress';
    return;
  }
  if (command) finish(turn, 'timed_out');
  begin(turn, { ...wish, origin: 'user', replaces: command?.number });
}

const ORDERS = {
  // The timer is cleared only once the relay is on: if this fails, the cut-off has to stand.
  relay_on: (turn) => send(turn, { type: 'switch', to: 'on' }),

  // Clearing goes first, so that the reply to the switch is newer than anything the timer did.
  relay_off(turn) {
    const { state, now } = turn;
    // After a restore, the answer to the clearing also proves that its "on" has come and gone.
    if (state.command.replaces) state.timerUntil ??= now;
    if (timerInPlay(state, now)) clearTimer(turn, 'off');
    send(turn, { type: 'switch', to: 'off' });
    Object.assign(state, { cutoff: null, doubt: null });
  },

  timed_cutoff(turn) {
    const { state, now } = turn;
    const { restoreAt, durationMin } = state.command;
    // If a relay that is on is found off later, this order arrived or someone pressed the button.
    const armedAt = state.relay === 'on' ? now : null;
    Object.assign(state, { cutoff: { restoreAt, durationMin, armedAt }, doubt: null });
    armTimer(turn);
  },
};

function dispatch(turn) {
  const { state, contact, now } = turn;
  const { command, relay, cutoff, timerUntil } = state;
  const unanswered = contact.awaiting ?? contact.armingSince;
  Object.assign(contact, {
    awaiting: command.number,
    crossed: unanswered !== null || (contact.clearing === 'asked' && timerInPlay(state, now)),
    switched: false,
    clearing: null,
    // The reply will tell the relay's state, so there is no need to ask for it yet.
    askedAt: { askRelay: now },
  });
  record(turn, { ...command, status: 'sent', sentAt: now, before: { relay, cutoff, timerUntil } });
  ORDERS[command.type](turn);
}

/** A pending command goes out now or never. */
export function offer(turn) {
  const { state, now, reachable } = turn;
  if (state.command?.status !== 'pending') return;
  if (reachable && now <= state.command.offeredUntil) dispatch(turn);
  else if (now >= state.command.offeredUntil) finish(turn, 'failed', 'device_offline');
}

export function expire(turn) {
  const { command } = turn.state;
  if (command && turn.now >= deadlineOf(command)) finish(turn, 'timed_out');
}

/** The connection closed between the commit and the write, so the cable has heard nothing. */
export function takeBack(turn, number) {
  const { state } = turn;
  if (state.command?.number !== number) return;
  const { cutoff, timerUntil } = state.command.before;
  Object.assign(state, { cutoff, timerUntil });
  finish(turn, 'failed', 'device_offline');
}

/** The cable said no. Replies can cross, so a refused cut-off is watched for a while longer. */
export function fail(turn, errorCode) {
  const { state, contact, now } = turn;
  if (state.command.type === 'timed_cutoff') {
    state.doubt = { cutoff: state.cutoff, until: now + LIMITS.commandTimeoutMs };
    state.cutoff = state.command.before.cutoff;
    contact.armingSince = null;
  }
  contact.awaiting = null;
  finish(turn, 'failed', errorCode);
}
