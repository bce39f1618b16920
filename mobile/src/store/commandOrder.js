import { toMs } from '../utils/time';

const FINAL_STEP = 2;
const stepOf = ({ status }) => ({ pending: 0, sent: 1 })[status] ?? FINAL_STEP;

/** Whether `command` is a later word than `other`. Either may be null. */
export function isAhead(command, other) {
  if (!command || !other) return Boolean(command);
  if (command.id === other.id) return stepOf(command) > stepOf(other);
  const gapMs = toMs(command.createdAt) - toMs(other.createdAt);
  // A device has one unfinished command at most, so within a millisecond that one is the later.
  return gapMs === 0 ? stepOf(command) < stepOf(other) : gapMs > 0;
}

/** The device once `command` is known. A confirmation is the cable's own report of its relay. */
export function withCommand(device, command) {
  if (command.status !== 'confirmed') return { ...device, command };
  const { type, restoreAt, durationMin, updatedAt } = command;
  const relayState = type === 'relay_on' ? 'on' : 'off';
  return {
    ...device,
    command,
    relayState,
    relayChangedAt: relayState === device.relayState ? device.relayChangedAt : updatedAt,
    cutoff: type === 'timed_cutoff' ? { restoreAt, durationMin, state: 'running' } : null,
  };
}
