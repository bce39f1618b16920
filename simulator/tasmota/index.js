import { SECOND_MS } from '#contract';
import { createConsole } from './commands.js';
import { createPayloads } from './payloads.js';
import { createTimers } from './timers.js';

const STOCK_TELE_PERIOD_S = 300;
const FIRST_TELEMETRY_MS = 5 * SECOND_MS;
const FIRST_DISCOVERY_MS = 10 * SECOND_MS;
const POWER_DELTA_MS = SECOND_MS;

export function createTasmota(parts) {
  const { topic, clientId, mac, clock, plug, habits, publish, subscribe } = parts;
  const payloads = createPayloads(parts);
  const timers = createTimers(clock);
  const commandTopics = [topic, 'tasmotas', `${clientId}_fb`].map((name) => `cmnd/${name}/`);
  const willTopic = `tele/${topic}/LWT`;
  const dueAt = { telemetry: Infinity, discovery: Infinity, powerDelta: Infinity };
  let announced = false;

  const tell = (leaf, body) => publish(`tele/${topic}/${leaf}`, body);
  const reply = (leaf, body) => publish(`stat/${topic}/${leaf}`, body);

  /** Commands, the button and timers all end here, and so all give the same two messages. */
  function setPower(side, atMs) {
    const switches = side !== plug.relay && !habits.locked;
    if (switches) plug.switchTo(side, atMs);
    // PowerDelta reports the rise after a switch-on, and nothing after a switch-off.
    if (switches && side === 'on' && !habits.stockSettings) {
      dueAt.powerDelta = plug.meterSettlesAt + POWER_DELTA_MS;
    }
    const power = payloads.power();
    reply('RESULT', power);
    reply('POWER', power.POWER);
  }

  function sendTelemetry() {
    const periodS = habits.stockSettings ? STOCK_TELE_PERIOD_S : habits.telePeriodS;
    dueAt.telemetry = clock.now() + periodS * SECOND_MS;
    tell('STATE', payloads.state());
    tell('SENSOR', payloads.sensors());
  }

  function sendDiscovery() {
    dueAt.discovery = Infinity;
    const base = `tasmota/discovery/${mac}`;
    publish(`${base}/config`, payloads.discovery(), { retain: true });
    publish(`${base}/sensors`, { sn: payloads.sensors(), ver: 1 }, { retain: true });
  }

  function sendPowerDelta() {
    dueAt.powerDelta = Infinity;
    const meter = payloads.meter();
    tell('MARGINS', { MARGINS: { PowerDelta: meter.ENERGY.Power } });
    tell('SENSOR', meter);
  }

  const run = createConsole({ plug, habits, timers, payloads, reply, setPower, sendTelemetry });

  return {
    connection: {
      qos: 0,
      keepaliveS: 30,
      retryMs: 10 * SECOND_MS,
      retryMaxMs: 120 * SECOND_MS,
      will: { topic: willTopic, payload: 'Offline', qos: 1, retain: true },
      idleTopic: `tele/${topic}/IDLE`,
    },
    timer: timers.next,

    connected() {
      const first = !announced;
      announced = true;
      dueAt.discovery = clock.now() + (first ? FIRST_DISCOVERY_MS : SECOND_MS);
      publish(willTopic, 'Online', { retain: true });
      publish(`cmnd/${topic}/POWER`, '');
      for (const prefix of commandTopics) subscribe(`${prefix}#`);
      if (!first) return;
      dueAt.telemetry = clock.now() + FIRST_TELEMETRY_MS;
      payloads.infos().forEach((info, index) => tell(`INFO${index + 1}`, info));
      setPower(plug.relay);
    },

    receive(to, payload) {
      if (commandTopics.some((prefix) => to.startsWith(prefix))) run(to.split('/').at(-1), payload);
    },

    runTimers() {
      for (let due = timers.takeDue(); due; due = timers.takeDue()) setPower(due.to, due.dueAt);
    },

    reportDue() {
      const now = clock.now();
      if (now >= dueAt.powerDelta) sendPowerDelta();
      if (now >= dueAt.telemetry) sendTelemetry();
      if (now >= dueAt.discovery) sendDiscovery();
    },

    reportChange: () => tell('SENSOR', payloads.sensors()),
    pressButton: () => setPower(plug.opposite),

    rebooted() {
      announced = false;
      timers.clear();
    },
  };
}
