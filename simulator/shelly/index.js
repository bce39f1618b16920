import { MINUTE_MS, SECOND_MS } from '#contract';
import { createMethods } from './rpc.js';
import { createStatus, toSeconds } from './status.js';

const METER_UPDATE_MS = SECOND_MS;
const NO_TIMER = { timer_started_at: null, timer_duration: null };

function parseRequest(payload) {
  try {
    const request = JSON.parse(payload);
    return typeof request.src === 'string' && request.id !== undefined ? request : null;
  } catch {
    return null;
  }
}

export function createShelly(parts) {
  const { topic, mac, clock, plug, habits, publish, subscribe } = parts;
  const deviceId = `shellyplugsg3-${mac.toLowerCase()}`;
  const flipBack = { timer: null, source: 'init' };
  const status = createStatus({ ...parts, flipBack });
  const dueAt = { minute: Infinity, meter: Infinity };
  let lateOutputs = [];
  let notifiedMeter = {};

  const send = (to, body, options) => publish(to, body, { qos: 1, ...options });

  function notify(components, method = 'NotifyStatus') {
    const params = { ts: toSeconds(clock.now()), ...components };
    send(`${topic}/events/rpc`, { src: deviceId, dst: `${topic}/events`, method, params });
  }

  /** Only the values that have changed are notified, and the counters each time. */
  function notifyMeter() {
    const meter = status.meter();
    const changes = Object.entries(meter).filter(([key, value]) => value !== notifiedMeter[key]);
    notifiedMeter = meter;
    notify({ 'switch:0': Object.fromEntries(changes) });
  }

  function notifyAll() {
    notifyMeter();
    const sensors = status.bluetooth();
    if (sensors.length > 0) notify(Object.fromEntries(sensors.map((it) => [it.key, it.status])));
  }

  function switchTo(side, { source, timer = null, atMs }) {
    const timerEnds = flipBack.timer && !timer;
    const switches = side !== plug.relay;
    const changes = switches || timer !== flipBack.timer;
    plug.switchTo(side, atMs);
    Object.assign(flipBack, { source, timer });
    if (switches) dueAt.meter = plug.meterSettlesAt + METER_UPDATE_MS;
    if (!changes) return;
    const update = { 'switch:0': { ...status.output(), ...(timerEnds && NO_TIMER) } };
    if (!switches) delete update['switch:0'].output;
    if (habits.lateOutputMs > 0)
      lateOutputs.push({ at: clock.now() + habits.lateOutputMs, update });
    else notify(update);
  }

  const survivingTimer = () => (habits.timerSurvivesSet ? flipBack.timer : null);

  function setOutput(side, flipBackMs) {
    const startedAt = clock.now();
    const timer = flipBackMs ? { startedAt, dueAt: startedAt + flipBackMs } : survivingTimer();
    switchTo(side, { source: 'MQTT', timer });
  }

  const call = createMethods({ deviceId, mac, plug, habits, status, setOutput });

  function startMinute() {
    dueAt.minute = (Math.floor(clock.now() / MINUTE_MS) + 1) * MINUTE_MS;
  }

  return {
    connection: {
      qos: 1,
      keepaliveS: 60,
      retryMs: 2 * SECOND_MS,
      retryMaxMs: MINUTE_MS,
      will: { topic: `${topic}/online`, payload: 'false', qos: 0, retain: true },
      idleTopic: `${topic}/idle`,
    },
    // The timer flips whatever it finds, so one that outlives a switch-on turns the load off.
    timer: () => flipBack.timer && { dueAt: flipBack.timer.dueAt, to: plug.opposite },

    connected() {
      lateOutputs = [];
      startMinute();
      send(`${topic}/online`, 'true', { retain: true });
      subscribe(`${topic}/rpc`);
      if (habits.stockSettings) {
        for (const filter of ['shellies/command', `${topic}/command/switch:0`]) subscribe(filter);
      }
      notifiedMeter = {};
      notify(status.full(), 'NotifyFullStatus');
    },

    receive(to, payload) {
      const request = to === `${topic}/rpc` && parseRequest(payload);
      const answer = request && call(request.method, request.params);
      if (!answer) return;
      // The asker now holds newer values than we last notified.
      notifiedMeter = {};
      send(`${request.src}/rpc`, { id: request.id, src: deviceId, dst: request.src, ...answer });
    },

    runTimers() {
      const { timer } = flipBack;
      if (!timer || timer.dueAt > clock.now()) return;
      switchTo(plug.opposite, { source: 'timer', atMs: timer.dueAt });
    },

    reportDue() {
      const now = clock.now();
      while (lateOutputs[0]?.at <= now) notify(lateOutputs.shift().update);
      if (now >= dueAt.minute) {
        startMinute();
        notifyAll();
      } else if (now >= dueAt.meter) notifyMeter();
      if (now >= dueAt.meter) dueAt.meter = Infinity;
    },

    reportChange: notifyAll,
    pressButton: () => switchTo(plug.opposite, { source: 'button', timer: survivingTimer() }),

    rebooted() {
      flipBack.source = 'init';
      if (!habits.timerSurvivesReboot) flipBack.timer = null;
    },
  };
}
