import { formatMoment } from './time';

/** What becomes of a load that is off once its device leaves the account; null if it is not off. */
export function describeLoadLeftOff({ relayState, cutoff }, { reachable, cutoffState }, nowMs) {
  if (relayState !== 'off') return null;
  const state = reachable ? 'Power is off' : 'Power was off when last seen';
  if (cutoffState === 'running') {
    return `${state}, and still comes back on at ${formatMoment(cutoff.restoreAt, nowMs)}.`;
  }
  if (cutoffState === 'restore_pending') {
    return `${state}, and still comes back on once the cable is in contact.`;
  }
  return `${state}. You will not be able to switch it back on from this app.`;
}
