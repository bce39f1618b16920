import { possibleOrNull } from '../../../rules/sensor.js';
import { finite, isObject, orNullIfEmpty } from '../values.js';

// Ids from 100 are the add-on's and from 200 Bluetooth's, so the maps below are bounded.
const WIRED = /^(temperature|humidity):1\d\d$/;
const BLUETOOTH = /^bthomesensor:2\d\d$/;
const WIRED_VALUES = { temperature: ['temperatureC', 'tC'], humidity: ['humidityPct', 'rh'] };
const ADDRESS_LENGTH = 17;
const SILENT_AFTER_S = 3600;

/** BTHome object ids. */
const BLUETOOTH_FIELDS = new Map([
  [1, 'batteryPct'],
  [2, 'temperatureC'],
  [69, 'temperatureC'],
  [3, 'humidityPct'],
  [46, 'humidityPct'],
  [18, 'co2Ppm'],
]);

/** Holds the room sensors' last values. `take()` gives the fields that were reported since. */
export function createSensors() {
  const sources = new Map();
  const askedAbout = new Set();
  const touched = new Set();
  let unknownSeen = false;
  let nowS = null;

  const hasRoomSensor = (address) =>
    [...sources.values()].some(
      (other) => other.address === address && other.field && other.field !== 'batteryPct',
    );
  // A button or a door contact has a battery too.
  const counts = (source) => source.field !== 'batteryPct' || hasRoomSensor(source.address);

  function update(name, part) {
    if (name === 'sys') nowS = finite(part.unixtime) ?? nowS;
    const wired = WIRED.exec(name);
    if (wired && !sources.has(name)) {
      const [field, key] = WIRED_VALUES[wired[1]];
      sources.set(name, { field, key, wired: true });
    }
    const source = sources.get(name);
    if (source?.field) {
      if (part[source.key] !== undefined) source.value = finite(part[source.key]);
      if (source.value !== undefined) touched.add(source.field);
    } else if (!source && BLUETOOTH.test(name) && !askedAbout.has(name)) {
      askedAbout.add(name);
      unknownSeen = true;
    }
  }

  /** One entry of Shelly.GetComponents: only its config says what a Bluetooth value is. */
  function learn({ key: name, config, status }) {
    if (typeof name !== 'string' || !BLUETOOTH.test(name) || !isObject(config)) return;
    const address = typeof config.addr === 'string' ? config.addr.slice(0, ADDRESS_LENGTH) : '';
    sources.set(name, { field: BLUETOOTH_FIELDS.get(config.obj_id), key: 'value', address });
    if (!isObject(status)) return;
    // The Shelly keeps the last value of a sensor whose battery ran out long ago.
    const silent = nowS - (finite(status.last_updated_ts) ?? nowS) > SILENT_AFTER_S;
    update(name, silent ? { value: null } : status);
  }

  /** A wired sensor is notified only when it changes, so its held value is still the present one. */
  function repeatWired() {
    for (const { wired, field, value } of sources.values()) {
      if (wired && value !== undefined) touched.add(field);
    }
  }

  function take() {
    const sensor = {};
    for (const source of sources.values()) {
      if (touched.has(source.field) && source.value !== undefined && counts(source)) {
        sensor[source.field] ??= possibleOrNull(source.field, source.value);
      }
    }
    touched.clear();
    return orNullIfEmpty(sensor);
  }

  function takeUnknownSeen() {
    const seen = unknownSeen;
    unknownSeen = false;
    return seen;
  }

  return { update, learn, repeatWired, take, takeUnknownSeen };
}
