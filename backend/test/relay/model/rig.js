import { createFirmware } from '../../../../simulator/index.js';
import { dialects } from '../../../mqtt/dialects/index.js';
import { afterMissedReport, BLANK_STATE, decide, newContact } from '../../../rules/relay/index.js';

const IDENTITY = { topic: 'plug', clientId: 'c_plug' };
const START_MS = Date.UTC(2027, 0, 6);
const HOP_MS = 2;
// A wire that stalls for longer than this is dropped by the broker.
const KEEPALIVE_LIMIT_MS = 90_000;
const ENDLESS_TALK = 500;

/**
 * The real rules and the real dialect, joined to a simulated plug by a wire that can stall, lose
 * messages and break. `witness` is told all that happens, and throws if a promise is broken.
 */
export function createRig({ kind, habits }, witness) {
  let now = START_MS;
  let state = BLANK_STATE;
  let link = null;
  let fault = null;
  const losses = { down: 0, up: 0 };

  const put = (way, message) => (losses[way] > 0 ? (losses[way] -= 1) : link?.[way].push(message));
  const plug = createFirmware({
    ...IDENTITY,
    kind,
    habits,
    load: 'heater',
    clock: { now: () => now },
    subscribe: (filter) => link.session.subscription(filter),
    publish: (topic, payload) => put('up', { topic, payload, truth: truthOf(payload) }),
  });

  function truthOf(payload) {
    const truth = witness.snapshot(plug);
    const late = habits.lateOutputMs > 0 && /"NotifyStatus".*"output":(\w+)/.exec(payload);
    // A late notification tells of an earlier moment, as a message that was held up does.
    return late ? { ...truth, relay: late[1] === 'true' ? 'on' : 'off' } : truth;
  }

  const isBusy = () => Boolean(link?.down.length || link?.up.length);

  function disconnect() {
    link = null;
    plug.disconnected();
  }

  const write = (order, command) =>
    link.session.write(order).forEach((message) => put('down', { ...message, order, command }));

  function happen(event, truth) {
    const known = { state, contact: link?.contact ?? null, reachable: Boolean(link) };
    const decision = decide(known, event, now);
    const strikes = decision.state !== state && fault;
    if (strikes) fault = null;
    if (strikes === 'commitFails') {
      if (link) link.contact = afterMissedReport(link.contact);
      return;
    }
    witness.decided({ before: state, decision, truth, now, plug });
    state = JSON.parse(JSON.stringify(decision.state));
    if (link) link.contact = decision.contact;
    if (decision.reset || strikes === 'diesAfterCommit') return disconnect();
    const sent = decision.commands.find(({ status }) => status === 'sent');
    decision.orders.forEach((order) => write(order, sent?.number));
  }

  function pass(ms) {
    now += ms;
    witness.watch(plug, 'time', now, plug.runDue);
  }

  function deliverDown() {
    const message = link.down.shift();
    witness.arriving(message);
    witness.watch(plug, message.order?.type, now, () =>
      plug.receive(message.topic, message.payload),
    );
  }

  function deliverUp() {
    const { topic, payload, truth } = link.up.shift();
    const report = link.session.read(topic, payload);
    report?.followUp?.forEach((message) => put('down', message));
    if (report) happen({ type: 'report', report }, truth);
  }

  function deliver(way) {
    if (!link?.[way].length) return;
    pass(HOP_MS);
    (way === 'down' ? deliverDown : deliverUp)();
  }

  const actions = {
    disconnect,
    deliver: (ways) => ways.forEach(deliver),
    command: (wish) => happen({ type: 'request', wish }),
    lose: (way) => (losses[way] += 1),
    press: () => witness.watch(plug, 'button', now, plug.pressButton),
    habits: (changes) => plug.set(changes),
    fault: (name) => (fault = name),

    connect() {
      disconnect();
      if (!plug.hasNetwork) return;
      const session = dialects[kind].open(IDENTITY);
      link = { session, contact: newContact(now), down: [], up: [] };
      witness.connected(now);
      plug.connected();
      write({ type: 'describe' });
      happen({ type: 'check' });
    },

    reboot(powerCut) {
      disconnect();
      witness.watch(plug, 'reboot', now, () => plug.reboot({ powerCut }));
      pass(3000);
    },

    /** The cable lives on while the backend is down, and nothing is decided. */
    restart(downMs) {
      disconnect();
      pass(downMs);
      happen({ type: 'check' });
    },

    jump(ms) {
      if (ms > KEEPALIVE_LIMIT_MS && isBusy()) disconnect();
      pass(ms);
      happen({ type: 'check' });
    },

    jumpToRestore: (offMs) =>
      actions.jump(Math.max(0, (state.cutoff?.restoreAt ?? now) + offMs - now)),

    flow() {
      for (let hops = 0; isBusy(); hops += 1) {
        if (hops > ENDLESS_TALK) throw new Error('Backend and cable never stop talking');
        deliver('down');
        deliver('up');
      }
    },

    mend() {
      Object.assign(losses, { down: 0, up: 0 });
      fault = null;
      plug.set({ locked: false, ignoresSwitching: false, feedsRouter: false });
    },
  };

  return { actions, plug, now: () => now, state: () => state, isLinked: () => Boolean(link) };
}
