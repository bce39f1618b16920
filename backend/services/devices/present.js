import { isOnline, SENSOR_FIELDS } from '#contract';
import { accuracyOf, hasPowerWhileOff, parseLive } from '../../rules/live.js';
import { currentSensorValue } from '../../rules/sensor.js';
import { toIso } from '../../time.js';

function presentSensor(deviceId, sensor, now) {
  if (!sensor) return null;
  const reply = { id: `${deviceId}-sensor`, deviceId, accepted: true, reportedAt: {} };
  for (const field of SENSOR_FIELDS) {
    const reported = currentSensorValue(sensor, field, now);
    reply[field] = reported ? reported.value : null;
    reply.reportedAt[field] = toIso(reported?.at);
  }
  return { ...reply, updatedAt: toIso(sensor.at) };
}

/** The API's `Device`, from its row and what the relay service says of it. */
export function presentDevice(row, relay, now) {
  const live = parseLive(row.live);
  const online = isOnline(row.lastSeenAt, now);
  const ownWarnings = hasPowerWhileOff(live, relay.relayState) ? ['power_while_off'] : [];
  return {
    id: row.id,
    ownerId: row.ownerId,
    pairingCode: row.pairingCode,
    name: row.name,
    description: row.description,
    online,
    lastSeenAt: toIso(row.lastSeenAt),
    accuracyClass: accuracyOf(live, online),
    firmware: live.firmware ?? null,
    addedAt: toIso(row.addedAt),
    latest: live.latest && { deviceId: row.id, ...live.latest, at: toIso(live.latest.at) },
    sensor: presentSensor(row.id, live.sensor, now),
    ...relay,
    warnings: [...ownWarnings, ...relay.warnings],
  };
}
