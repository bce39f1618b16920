const MAX_VOLTAGE_V = 500;
const MAX_CURRENT_A = 100;
const MAX_POWER_W = 25_000;
const FREQUENCY_HZ = { min: 40, max: 70 };
// Past this a counter is noise, and whole watt-hours would no longer add up exactly.
const MAX_COUNTER_KWH = 1e9;

const MAINS_V = { min: 85, max: 265 };
const POWER_TOLERANCE = { share: 0.1, watts: 10 };
const DERIVE_FACTOR_FROM_A = 0.05;

const outside = (value, { min, max }) => value < min || value > max;

// A field that is null passes each of these comparisons as 0 would.
const isImpossible = ({ voltageV, currentA, activePowerW, powerFactor, frequencyHz }, relay) =>
  voltageV < 0 ||
  voltageV > MAX_VOLTAGE_V ||
  Math.abs(currentA) > MAX_CURRENT_A ||
  Math.abs(activePowerW) > MAX_POWER_W ||
  Math.abs(powerFactor) > 1 ||
  (Boolean(frequencyHz) && outside(frequencyHz, FREQUENCY_HZ)) ||
  // A meter chip that has stopped answering reads 0 V.
  (voltageV === 0 && relay === 'on');

function powerFactorOf({ voltageV, currentA, activePowerW, powerFactor }) {
  if (activePowerW === 0 || currentA === 0) return null;
  if (powerFactor !== null) return powerFactor || null;
  if (!voltageV || activePowerW === null || Math.abs(currentA) < DERIVE_FACTOR_FROM_A) return null;
  const ratio = activePowerW / (voltageV * Math.abs(currentA));
  return Math.round(Math.max(-1, Math.min(1, ratio)) * 1000) / 1000;
}

/** What to record of the values that a cable sent, or null when no cable could have measured them. */
export function acceptReading(sent, relay, at) {
  if (isImpossible(sent, relay)) return null;
  const { currentA, energyKWh } = sent;
  return {
    at,
    voltageV: sent.voltageV || null,
    currentA: currentA === null ? null : Math.abs(currentA),
    activePowerW: sent.activePowerW,
    powerFactor: powerFactorOf(sent),
    frequencyHz: sent.frequencyHz || null,
    energyKWh: energyKWh < 0 || energyKWh > MAX_COUNTER_KWH ? null : energyKWh,
  };
}

/** True when values that are possible one by one do not make sense on mains, or together. */
export function isDoubtful({ voltageV, currentA, activePowerW, powerFactor }, relay) {
  if (!voltageV) return false;
  if (relay !== 'off' && outside(voltageV, MAINS_V)) return true;
  if (currentA === null || activePowerW === null) return false;

  const watts = Math.abs(activePowerW);
  const apparent = voltageV * Math.abs(currentA);
  // With no factor from the hardware, any power up to the apparent power fits.
  const expected =
    powerFactor === null ? Math.min(watts, apparent) : apparent * Math.abs(powerFactor);
  const gap = Math.abs(watts - expected);
  return gap > POWER_TOLERANCE.watts && gap > POWER_TOLERANCE.share * expected;
}
