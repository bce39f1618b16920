import { LIMITS, SECOND_MS } from '#contract';
import { ask, send, wasAskedWithin } from './orders.js';
import { inDoubt } from './state.js';

// Rounding to whole seconds on both sides.
const TIMER_SLACK_MS = 3 * SECOND_MS;
// One report often comes as several messages, and each must not bring its own order.
const CLEAR_AGAIN_MS = SECOND_MS;

/** How far a cable's clock may be out by the end of a cut-off: 100 parts per million. */
export const driftMsOf = ({ durationMin }) => durationMin * 6;

/** Off now and on again at `restoreAt`. Tasmota's reply is silent on the timer, so we ask. */
export function armTimer(turn) {
  const { state, contact, now } = turn;
  const { restoreAt } = state.cutoff;
  send(turn, { type: 'cutOff', seconds: Math.round((restoreAt - now) / SECOND_MS) });
  send(turn, { type: 'askTimer' });
  Object.assign(contact, { armingSince: now, timer: null, clearing: null });
  state.timerUntil = Math.max(state.timerUntil ?? 0, restoreAt);
}

export function clearTimer(turn, relay) {
  send(turn, { type: 'clearTimer', relay });
  turn.contact.clearing = 'asked';
}

/**
 * Repeats the clearing at each contact. A Shelly is cleared by setting its relay again, so this
 * only ever answers a report: an older state could undo a press of the button.
 */
export function keepClearing(turn) {
  const relay = turn.report?.relay;
  if (wasAskedWithin(turn, 'clearTimer', CLEAR_AGAIN_MS)) return;
  if (relay === 'on' || relay === 'off') clearTimer(turn, relay);
  else if (turn.contact.clearing !== 'refused') ask(turn, 'askRelay');
}

/** True when the timer that was heard is the one for the cut-off that is owed. */
export function timerIsRight({ state: { cutoff }, contact: { timer, timerEnd } }) {
  if (!cutoff || timer !== 'running') return false;
  if (!timerEnd) return true;
  const slackMs = TIMER_SLACK_MS + driftMsOf(cutoff);
  const { earliest, latest } = timerEnd;
  return cutoff.restoreAt >= earliest - slackMs && cutoff.restoreAt <= latest + slackMs;
}

const setArmedAt = (state, armedAt) => {
  if (state.cutoff && state.cutoff.armedAt !== armedAt) state.cutoff = { ...state.cutoff, armedAt };
};

export const distrustTimer = (state) => setArmedAt(state, null);

function hearRunning(turn, { timerRemainingS, result }) {
  const { state, contact, now } = turn;
  contact.timer = 'running';
  // The time that our order and this answer spent on the way makes the timer look late.
  const delayMs = now - (contact.armingSince ?? now - LIMITS.commandTimeoutMs);
  const latest = now + timerRemainingS * SECOND_MS;
  contact.timerEnd = timerRemainingS === undefined ? null : { earliest: latest - delayMs, latest };
  if (result && contact.clearing && contact.armingSince === null) contact.clearing = 'refused';
  if (!timerIsRight(turn)) return;
  contact.armingSince = null;
  setArmedAt(state, state.cutoff.armedAt ?? now);
}

function hearNone({ state, contact, now }, timer) {
  Object.assign(contact, { timer, clearing: null });
  state.timerUntil = null;
  if (state.cutoff && now < state.cutoff.restoreAt - TIMER_SLACK_MS) distrustTimer(state);
}

export function hearTimer(turn, report) {
  const { state, contact, now } = turn;
  const { timer, refusal, result } = report;
  // "Clear" may have left the cable before our order reached it.
  const mayBeOlder = contact.armingSince !== null || inDoubt(state, now);

  if (refusal === 'firmware_too_old') hearNone(turn, 'missing');
  else if (timer === 'running') hearRunning(turn, report);
  else if (timer === 'clear' && !mayBeOlder) hearNone(turn, 'clear');

  // With no cut-off left to match it against, a running timer can only be the one just ordered.
  const answered = refusal || (result && timer) || (timer === 'running' && !state.cutoff);
  if (answered) contact.armingSince = null;
}
