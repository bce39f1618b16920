export const roundTo = (value, decimals) => Math.round(value * 10 ** decimals) / 10 ** decimals;

/** A number from 0 to 1 that depends only on its arguments, so any moment can be sampled again. */
export function noise(seed, step) {
  let bits = Math.imul(seed + 1, 0x9e3779b1) ^ Math.imul(step, 0x85ebca6b);
  bits = Math.imul(bits ^ (bits >>> 16), 0x7feb352d);
  bits = Math.imul(bits ^ (bits >>> 15), 0x846ca68b);
  return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
}

/** Wanders smoothly between -1 and 1, turning about once in each `periodMs`. */
export function drift(seed, atMs, periodMs) {
  const step = Math.floor(atMs / periodMs);
  const part = atMs / periodMs - step;
  return 2 * (noise(seed, step) * (1 - part) + noise(seed, step + 1) * part) - 1;
}

export const seedFrom = (text) =>
  [...text].reduce((seed, letter) => (Math.imul(seed, 31) + letter.codePointAt(0)) >>> 0, 7);
