import { LIMITS, MINUTE_MS } from '#contract';

/** What is stored for each cable. Nothing in it is personal, so it outlives device and account. */
export const BLANK_STATE = Object.freeze({
  relay: 'unknown',
  relayChangedAt: null,
  commandCount: 0,
  // The unfinished command.
  command: null,
  // The restore that is owed: { restoreAt, durationMin, armedAt }. `armedAt` is the time since
  // which the cable's own timer is taken to run, or null.
  cutoff: null,
  // A cut-off that was sent and then failed, and may yet take effect: { cutoff, until }.
  doubt: null,
  // The latest time for which one of our timers may be set on the cable, until it is known clear.
  timerUntil: null,
});

/** What has been said and heard on one connection. It is never stored. */
export const newContact = (now) => ({
  since: now,
  relayHeard: false,
  // A report could not be stored, so the cable has to be asked again.
  missed: false,
  uptimeS: 0,
  bootedAt: null,
  askedAt: {},

  // The number of the command that was written here and has had no answer.
  awaiting: null,
  // An earlier order was unanswered when that command went out, so their replies may cross.
  crossed: false,
  switched: false,

  // null (not heard), 'clear', 'running' or 'missing' (the firmware has none).
  timer: null,
  // When the running timer was meant to end, if the cable said: { earliest, latest }.
  timerEnd: null,
  // When a timer was last ordered, until the cable answers.
  armingSince: null,
  // null, 'asked' or 'refused'.
  clearing: null,

  rearms: 0,
  restores: 0,
  restoredAt: null,
});

export const afterMissedReport = (contact) => ({
  ...contact,
  missed: true,
  relayHeard: false,
  timer: null,
});

// A timer runs late by as much as its order was held up, and by the drift of the cable's clock.
const TIMER_OVERRUN_MS = MINUTE_MS;

export const timerInPlay = ({ timerUntil }, now) =>
  timerUntil !== null && now < timerUntil + TIMER_OVERRUN_MS;

export const inDoubt = ({ doubt }, now) => doubt !== null && now <= doubt.until;

export const deadlineOf = (command) => command.createdAt + LIMITS.commandTimeoutMs;

/** When the state needs a decision even if no process holds the cable. */
export function dueAtOf({ command }) {
  if (!command) return null;
  return command.status === 'pending' ? command.offeredUntil : deadlineOf(command);
}

/** True when the passing of time alone cannot lead to any decision. */
export const isAtRest = (state, contact) =>
  (state.command ?? state.cutoff ?? state.doubt ?? state.timerUntil) === null &&
  (contact.awaiting ?? contact.armingSince) === null &&
  !contact.missed;

/** What the owner is told. Cut-offs and commands speak for their own timer, so get no warning. */
export function viewOf(state, now) {
  const { relay, relayChangedAt, command, cutoff, timerUntil } = state;
  const strayTimer = !command && !cutoff && !inDoubt(state, now) && now < (timerUntil ?? now);
  return {
    relayState: relay,
    relayChangedAt,
    cutoff: cutoff && {
      restoreAt: cutoff.restoreAt,
      durationMin: cutoff.durationMin,
      state: now < cutoff.restoreAt ? 'running' : 'restore_pending',
    },
    warnings: strayTimer ? ['timer_not_cleared'] : [],
  };
}

/** A new owner inherits no debt. A timer may still run on the cable, so that is left to clear. */
export const afterPairing = ({ relay, commandCount, timerUntil }) => ({
  ...BLANK_STATE,
  relay,
  commandCount,
  timerUntil,
});
