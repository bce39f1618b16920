import { COMMAND_ERRORS, LIMITS, SECOND_MS } from '@smart-cable/contract';
import { formatDuration, formatMoment } from './time';

const TIMEOUT = `${LIMITS.commandTimeoutMs / SECOND_MS} s`;
const IN_DOUBT = 'It may have switched; the toggle shows what the device last reported.';

export const PHASE_WORDS = {
  sending: 'Sending',
  pending: 'Pending',
  sent: 'Sent',
  waiting: 'Waiting',
  checking: 'Checking',
  confirmed: 'Confirmed',
  failed: 'Failed',
  timed_out: 'Timed out',
  refused: 'Not sent',
  lost: 'Not sent',
  unsure: 'Outcome unknown',
};

export function titleOf({ type, durationMin, origin }) {
  if (origin === 'restore') return 'Automatic restore';
  if (type === 'timed_cutoff') return `Cut off for ${formatDuration(durationMin)}`;
  return type === 'relay_on' ? 'Turn on' : 'Turn off';
}

function refusalWordsOf({ code, message, retryAfterS }) {
  if (code === 'command_in_progress') return 'Another command was still under way';
  if (code === 'rate_limited' && retryAfterS) {
    return `Too many commands in one minute. Wait ${retryAfterS} s`;
  }
  return message;
}

const EXPLANATIONS = {
  failed: ({ errorCode }) =>
    COMMAND_ERRORS[errorCode] ??
    `The command could not be carried out (${errorCode ?? 'no reason given'}).`,
  timed_out: ({ open }) =>
    `${open ? 'No word from the server' : 'No answer'} in ${TIMEOUT}. ${IN_DOUBT}`,
  refused: ({ error }) => `${refusalWordsOf(error)}. Nothing was switched.`,
  lost: () => 'The command never reached the server, so nothing was switched.',
  unsure: () => `The server did not reply, and the command will not be sent again. ${IN_DOUBT}`,
};

/** What an outcome other than 'confirmed' means for the owner. */
export const explanationOf = (progress) => EXPLANATIONS[progress.phase]?.(progress);

/** "Turn off: confirmed". */
export const headlineOf = (progress) =>
  `${titleOf(progress)}: ${PHASE_WORDS[progress.phase].toLowerCase()}`;

/** "14:02", or once it is confirmed "14:02 · took 0.2 s". */
export function timingOf({ phase, startedMs, updatedMs }, nowMs) {
  const moment = formatMoment(startedMs, nowMs);
  if (phase !== 'confirmed') return moment;
  const tookMs = updatedMs - startedMs;
  const took = tookMs < 100 ? `${tookMs} ms` : `${(tookMs / SECOND_MS).toFixed(1)} s`;
  return `${moment} · took ${took}`;
}
