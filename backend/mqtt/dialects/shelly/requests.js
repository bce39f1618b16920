const AWAITED_MAX = 32;

const STATUS = 'Shelly.GetStatus';
const set = (side, more) => ['set', 'Switch.Set', { id: 0, on: side === 'on', ...more }, side];
export const listComponents = (offset) => [
  'components',
  'Shelly.GetComponents',
  { offset, dynamic_only: true },
];
/** Switch.Set answers only with the state before, and its notification can come much later. */
export const readResult = (side) => ['result', 'Switch.GetStatus', { id: 0 }, side];

// Each call is [what its reply is for, method, params, the side that the relay should be on].
const CALLS = {
  describe: () => [['measure', STATUS], ['version', 'Shelly.GetDeviceInfo'], listComponents(0)],
  measure: () => [['measure', STATUS]],
  askRelay: () => [['state', STATUS]],
  askTimer: () => [['state', STATUS]],
  switch: ({ to }) => [set(to)],
  cutOff: ({ seconds }) => [set('off', { toggle_after: seconds })],
  // There is no method that cancels a timer. Setting the relay again may, and the result tells.
  // With the relay unknown that could switch it, so the status is read in its place.
  clearTimer: ({ relay }) => [relay === 'on' || relay === 'off' ? set(relay) : ['state', STATUS]],
};

/** Numbers our requests, and remembers what each was for and what `heldOutput()` was then. */
export function createRequests(prefix, heldOutput) {
  const awaited = new Map();
  let lastId = 0;
  let switchings = 0;

  function ask([purpose, method, params, wanted]) {
    lastId += 1;
    awaited.set(lastId, { purpose, wanted, switchings, held: heldOutput() });
    awaited.delete(lastId - AWAITED_MAX);
    const payload = JSON.stringify({ id: lastId, src: `${prefix}/cloud`, method, params });
    return { topic: `${prefix}/rpc`, payload };
  }

  function write(order) {
    if (order.type === 'switch' || order.type === 'cutOff') switchings += 1;
    return CALLS[order.type](order).map(ask);
  }

  /**
   * The request that a reply answers, once only, since QoS 1 can repeat it. It is `overtaken` if a
   * newer switching order has been written since.
   */
  function take(id) {
    const request = awaited.get(id);
    awaited.delete(id);
    return request && { ...request, overtaken: request.switchings !== switchings };
  }

  return { ask, write, take };
}
