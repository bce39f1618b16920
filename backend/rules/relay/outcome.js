import { SECOND_MS } from '#contract';
import { fail, finish, wantedBy } from './command.js';
import { ask } from './orders.js';
import { timerInPlay } from './state.js';
import { keepClearing, timerIsRight } from './timer.js';

// A restore comes when the timer's time is up, so all that it wants is power.
const waitsForClearing = ({ state, now }) =>
  state.command.origin === 'user' &&
  state.command.type !== 'timed_cutoff' &&
  timerInPlay(state, now);

/** Telemetry proves a command only if it shows a change; otherwise it takes a command result. */
function noteSwitch({ state, contact }, { relay, result }, relayBefore) {
  const wanted = wantedBy(state.command);
  const changed = relayBefore !== wanted || state.command.before.relay !== wanted;
  contact.switched = relay === wanted && Boolean(contact.switched || result || changed);
  if (contact.switched && wanted === 'on') state.doubt = null;
}

function isDone(turn, report) {
  const { type } = turn.state.command;
  if (!turn.contact.switched) return false;
  if (type === 'timed_cutoff') return timerIsRight(turn);
  // The timer may have switched just before it was cleared, so off must be the latest word.
  return !waitsForClearing(turn) && (type === 'relay_on' || report.relay === 'off');
}

function errorOf(turn, { relay, result, refusal }, relayBefore) {
  const { command } = turn.state;
  const { awaiting, crossed, switched, clearing } = turn.contact;
  if (switched && clearing === 'refused' && waitsForClearing(turn)) return 'timer_not_cleared';
  if (awaiting !== command.number) return null;
  if (refusal === 'firmware_too_old') return command.type === 'timed_cutoff' ? refusal : null;
  if (refusal) return switched && waitsForClearing(turn) ? 'timer_not_cleared' : refusal;

  // A locked relay answers with its old state. A new state is the button, or a timer.
  const isOtherSide = relay === (wantedBy(command) === 'on' ? 'off' : 'on');
  const isOldState = relay === relayBefore || relayBefore === 'unknown';
  return result && isOtherSide && isOldState && !crossed ? 'refused_by_device' : null;
}

/** Decides what a report means for the command that was sent. */
export function judge(turn, report, relayBefore) {
  if (report.relay) noteSwitch(turn, report, relayBefore);
  if (isDone(turn, report)) {
    turn.contact.awaiting = null;
    finish(turn, 'confirmed');
    return;
  }
  const errorCode = errorOf(turn, report, relayBefore);
  if (errorCode) fail(turn, errorCode);
}

/** Asks for the proof that is still missing. The switch itself is never repeated. */
export function seekProof(turn) {
  const { state, contact } = turn;
  const isCutoff = state.command.type === 'timed_cutoff';
  if (!contact.switched) {
    if (!contact.relayHeard || isCutoff) ask(turn, 'askRelay');
  } else if (isCutoff) ask(turn, 'askTimer');
  else if (waitsForClearing(turn)) keepClearing(turn);
  else ask(turn, 'askRelay', SECOND_MS);
}
