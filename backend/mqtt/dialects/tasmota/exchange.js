import { SECOND_MS } from '#contract';
import { isDuration } from '../values.js';
import { ADVICE } from './advice.js';

const AWAITED_MAX = 8;
const RESTORES_FIRST_RELAY = /^Power[01]? (?:1|on)$/i;

const STATE = ['Status', '11'];
const METER = ['Status', '10'];
const VERSION = ['Status', '2'];

// Digits stand for on and off, because StateText can replace the words.
const COMMANDS = {
  describe: () => [STATE, METER, VERSION],
  measure: () => [METER],
  askRelay: () => [STATE],
  switch: ({ to }) => [['POWER', to === 'on' ? '1' : '0']],
  cutOff: ({ seconds }) => [['TimedPower1', `${Math.round(seconds * SECOND_MS)},0`]],
  askTimer: () => [['TimedPower', '']],
  clearTimer: () => [['TimedPower1', '']],
};
const TIMER_ORDERS = ['cutOff', 'askTimer', 'clearTimer'];

/** Newer firmware repeats the command that it could not run; older firmware leaves it open. */
const mayEcho = (input, command) => typeof input !== 'string' || command.test(input);

function describeTimers(timers) {
  if (timers === 'Done' || timers === 'Empty') return { timer: 'clear' };
  if (!Array.isArray(timers) || !timers.every((each) => typeof each?.Command === 'string')) {
    return null;
  }
  const restore = timers.find((each) => RESTORES_FIRST_RELAY.test(each.Command));
  if (!restore) return { timer: 'clear' };
  if (!isDuration(restore.Remaining)) return { timer: 'running' };
  return { timer: 'running', timerRemainingS: restore.Remaining / SECOND_MS };
}

/**
 * Writes orders and tells what their replies mean. Tasmota's replies carry no request id, and what
 * is typed in its web console is answered over MQTT too, so the order of asking is all there is.
 */
export function createExchange(topic) {
  let awaited = [];
  let switching = false;

  function write(order) {
    const { type } = order;
    if (type === 'switch') awaited = awaited.filter((earlier) => earlier !== 'cutOff');
    if (type === 'switch' || type === 'cutOff') switching = true;
    if (TIMER_ORDERS.includes(type)) awaited = [...awaited, type].slice(-AWAITED_MAX);
    return COMMANDS[type](order).map(([command, payload]) => ({
      topic: `cmnd/${topic}/${command}`,
      payload,
    }));
  }

  function timersListed(timers) {
    const report = describeTimers(timers);
    if (!report) return null;
    const answered = awaited.indexOf(timers === 'Done' ? 'clearTimer' : 'askTimer');
    // A "Done" that we did not ask for may be about another relay.
    if (answered === -1 && timers === 'Done') return null;
    awaited = awaited.slice(answered + 1);
    // This reply may be older than the newest cut-off, and then says nothing about its timer.
    return awaited.includes('cutOff') ? { followUp: write({ type: 'askTimer' }) } : report;
  }

  /** Of all that we send, a full build can lack only TimedPower. */
  function commandUnknown(input) {
    if (!mayEcho(input, /^TimedPower/i)) return commandFailed(input);
    if (awaited.length === 0) return null;
    if (!awaited.includes('cutOff')) {
      awaited.shift();
      return { timer: 'clear' };
    }
    awaited = awaited.filter((type) => type !== 'cutOff');
    switching = false;
    return { timer: 'clear', refusal: 'firmware_too_old', advice: ADVICE.upgrade };
  }

  function commandFailed(input) {
    if (!switching || !mayEcho(input, /^(?:Timed)?Power1? /i)) return null;
    switching = false;
    return { refusal: 'refused_by_device' };
  }

  function relayAnswered() {
    switching = false;
  }

  return { write, timersListed, commandUnknown, commandFailed, relayAnswered };
}
