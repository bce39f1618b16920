import { isUnfinished } from '@smart-cable/contract';
import { commandStatusOf } from './deviceStatus';
import { toMs } from './time';

/**
 * A command's `phase` is its status, or one of these, which only the phone knows:
 *
 * - 'sending': tapped, and the backend has not answered yet
 * - 'refused': the backend would not take it
 * - 'unsure': no reply came, so it may or may not have arrived
 * - 'lost': it can no longer arrive, and the backend has since shown that it never did
 * - 'checking': its 30 s are over, and the backend is being asked how it ended
 */
const UNDER_WAY = ['sending', 'pending', 'sent'];

export const isUnderWay = (phase) => UNDER_WAY.includes(phase);

export const isWaiting = (phase) => isUnderWay(phase) || phase === 'checking';

export const sideWantedBy = ({ type }) => (type === 'relay_on' ? 'on' : 'off');

/** Whether `command` is the one that `attempt` asked for, even if its reply was lost. */
function answers(command, attempt) {
  if (!command || !attempt) return false;
  if (attempt.commandId) return command.id === attempt.commandId;
  const { type, durationMin = null } = attempt.wish;
  const isSameWish = command.type === type && command.durationMin === durationMin;
  return isSameWish && command.origin === 'user' && command.id !== attempt.priorCommandId;
}

function isLatestWord(attempt, command) {
  if (!attempt || attempt.commandId || answers(command, attempt)) return false;
  return attempt.stage === 'sending' || !command || toMs(command.createdAt) < attempt.startedMs;
}

function progressOfAttempt({ stage, wish, startedMs, error, closedMs }, heardMs) {
  const phase = stage === 'unsure' && heardMs > closedMs ? 'lost' : stage;
  return { ...wish, phase, startedMs, error, origin: 'user', own: true, open: phase === 'unsure' };
}

/** `open` marks a time-out that is the app's own, which the backend's later word replaces. */
export function progressOfCommand(command, { nowMs, link }) {
  const { type, durationMin, origin, errorCode, status } = command;
  const open = isUnfinished(command) && commandStatusOf(command, nowMs) === 'timed_out';
  // Back from the background, a command is overdue only because nobody was listening.
  const overduePhase = link === 'online' || link === 'connecting' ? 'checking' : 'timed_out';
  return {
    type,
    durationMin,
    origin,
    errorCode,
    open,
    phase: open ? overduePhase : status,
    wasSent: command.sentAt !== null,
    startedMs: toMs(command.createdAt),
    updatedMs: toMs(command.updatedAt),
  };
}

/**
 * How the newest thing that was asked of a device stands, as flat values; null if nothing was.
 * `attempt` is this phone's last tap, and `heardMs` is when the backend last described the device.
 */
export function progressOf({ command, attempt, heardMs }, moment) {
  if (isLatestWord(attempt, command)) return progressOfAttempt(attempt, heardMs);
  return command && { ...progressOfCommand(command, moment), own: answers(command, attempt) };
}
