import { durationField } from '@smart-cable/contract';
import { formatMoment } from './time';

// "1.5" is refused, not tidied: as 15 hours it would thaw a freezer.
const wholeNumberOf = (text) => (/^\d*$/.test(text.trim()) ? Number(text) : NaN);

export const fieldsOf = (durationMin) => ({
  hours: String(Math.floor(durationMin / 60)),
  minutes: String(durationMin % 60),
});

/** `{ durationMin }` or `{ error }`. An empty field is 0, and 90 minutes are as good as 1 h 30. */
export function readDuration({ hours, minutes }) {
  const parsed = durationField.safeParse(wholeNumberOf(hours) * 60 + wholeNumberOf(minutes));
  return parsed.success ? { durationMin: parsed.data } : { error: parsed.error.issues[0].message };
}

export function describePlan({ relayState, cutoff }, restoreMs, nowMs) {
  const change =
    relayState === 'off' ? 'is off now and comes on' : 'goes off now and comes back on';
  const plan = `Power ${change} at ${formatMoment(restoreMs, nowMs)}, even if this app is closed.`;
  return cutoff ? `${plan} This replaces the present cut-off.` : plan;
}
