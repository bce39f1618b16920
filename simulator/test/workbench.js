import { createFirmware } from '../index.js';

const parsed = (payload) => (payload.startsWith('{') ? JSON.parse(payload) : payload);

/** A connected firmware with the topic `T`, on a clock that only the test moves. */
export function onWorkbench(kind, traits) {
  let nowMs = Date.UTC(2027, 0, 6, 9, 0, 1);
  const log = [];
  const firmware = createFirmware({
    kind,
    topic: 'T',
    clientId: 'c_T',
    clock: { now: () => nowMs },
    publish: (topic, payload) => log.push([topic, parsed(payload)]),
    subscribe: (filter) => log.push(['subscribe', filter]),
    ...traits,
  });

  /** What the firmware sends while `action` runs, as [topic, body]. */
  function during(action) {
    action();
    return log.splice(0);
  }

  return {
    firmware,
    during,
    onConnect: during(firmware.connected),
    send: (topic, payload = '') => during(() => firmware.receive(topic, payload)),
    wait: (seconds) =>
      during(() => {
        nowMs += seconds * 1000;
        firmware.runDue();
      }),
  };
}

export const topicsOf = (messages) => messages.map(([topic]) => topic);
