import assert from 'node:assert/strict';
import { isUnfinished, LIMITS, SECOND_MS } from '#contract';

const NEXT = {
  none: ['pending'],
  pending: ['sent', 'failed', 'timed_out'],
  sent: ['confirmed', 'failed', 'timed_out'],
};
const SWITCHING = ['switch', 'cutOff'];
const EARLY_MS = 15 * SECOND_MS;
const LATE_MS = LIMITS.commandTimeoutMs + EARLY_MS;

/** Holds the product's promises against what the plug really did. It knows nothing of the rules. */
export function createWitness() {
  const commands = new Map();
  const seen = new Set();
  // Counts of what can switch the plug behind our back, and of all that may switch it on.
  let meddlings = 0;
  let wishes = 0;
  let keptOffAt = null;
  let debt = null;
  let sent = null;

  function checkConfirmation(command, truth) {
    const wanted = command.type === 'relay_on' ? 'on' : 'off';
    const { relay, timer } = truth;
    // A change that was never reported cannot be known, but the relay must have been there.
    if (truth.meddlings === sent.meddlings) assert.equal(relay, wanted, 'confirmed untruly');
    assert.ok(sent.sides.has(wanted), 'confirmed a side that the relay never reported');
    if (command.type === 'timed_cutoff') {
      const lateMs = timer?.dueAt - command.restoreAt;
      assert.ok(lateMs > -EARLY_MS && lateMs < LATE_MS, 'confirmed a cut-off without its timer');
    } else if (command.origin === 'user') {
      assert.ok(!timer || timer.dueAt <= command.sentAt, 'confirmed with a timer left');
    }
    if (command.type === 'relay_off') keptOffAt = truth.wishes;
  }

  function noteSent(command, { before, decision, now }) {
    sent = { meddlings, sides: new Set(), debt };
    if (command.origin === 'restore')
      assert.ok(now >= decision.state.cutoff.restoreAt, 'restored early');
    if (command.type === 'relay_off') debt = null;
    if (command.type !== 'timed_cutoff') return;
    debt = { restoreAt: command.restoreAt, mayHaveRun: before.relay === 'on' };
    wishes += 1;
  }

  function noteStatus(command, facts) {
    const { truth, now } = facts;
    const { number, status, type } = command;
    const previous = commands.get(number)?.status ?? 'none';
    assert.ok(NEXT[previous]?.includes(status), `went from ${previous} to ${status}`);
    commands.set(number, {
      ...command,
      overdue: now >= command.createdAt + LIMITS.commandTimeoutMs,
    });
    seen.add(`${command.origin} ${type} ${command.errorCode ?? status}`);
    if (status === 'sent') noteSent(command, facts);
    if (status === 'confirmed') checkConfirmation(command, truth);
    if (status === 'failed' && previous === 'sent' && type === 'timed_cutoff') {
      debt = sent.debt?.paid ? null : sent.debt;
    }
  }

  return {
    seen,
    snapshot: ({ relay, timer }) => ({ relay, timer, meddlings, wishes }),

    decided(facts) {
      const { decision } = facts;
      if (facts.truth) sent?.sides.add(facts.truth.relay);
      for (const command of decision.commands) noteStatus(command, facts);
      const unfinished = [...commands.values()].filter(isUnfinished);
      assert.ok(unfinished.length <= 1, 'two commands are under way');
      for (const { createdAt } of unfinished) {
        assert.ok(facts.now < createdAt + LIMITS.commandTimeoutMs, 'outlived its deadline');
      }
      const justSent = decision.commands.some(({ status }) => status === 'sent');
      for (const { type } of decision.orders) {
        if (type === 'switch') assert.ok(justSent && unfinished[0], 'switched with no command');
        if (type === 'cutOff') assert.ok(decision.state.cutoff, 'cut power and owes nothing');
      }
      if (debt && facts.plug.relay === 'on') debt.paid = true;
    },

    arriving({ order, command }) {
      if (!SWITCHING.includes(order?.type)) return;
      const { status, overdue, origin } = commands.get(command) ?? {};
      // The button can confirm a command whose order is still on the wire. That order was asked for.
      if (order.to === 'on' && (origin === 'user' || status === 'confirmed')) wishes += 1;
      assert.ok(!(status === 'timed_out' && overdue), 'arrived after it had timed out');
    },

    connected(now) {
      // Back after its time, with an uptime that says that its own timer has done the job.
      if (debt?.mayHaveRun && now >= debt.restoreAt) debt.excused = true;
    },

    /** Runs something that may switch the plug. */
    watch(plug, cause, now, action) {
      const { relay, timer } = plug;
      const timerRuns = timer !== null && timer.dueAt <= now;
      const byHand = cause === 'button' || cause === 'reboot';
      if (byHand || timerRuns) meddlings += 1;
      if (cause === 'button') wishes += 1;
      if (debt && timerRuns) debt.mayHaveRun = true;
      if (debt && cause === 'reboot' && !plug.timer) debt.mayHaveRun = false;
      action();
      if (debt && cause === 'cutOff' && plug.timer?.dueAt !== timer?.dueAt) debt.paid = false;
      if (plug.relay !== 'on') return;
      for (const each of [debt, sent?.debt]) if (each) each.paid = true;
      // After a power cut a plug may be set to come on, which is its owner's wish.
      if (cause === 'reboot' && relay === 'off') wishes += 1;
      if (relay === 'off') assert.notEqual(keptOffAt, wishes, `${cause} undid a confirmed off`);
    },

    /** Once the cable has been reachable and willing for long enough. */
    finished(plug, state) {
      assert.ok(![...commands.values()].some(isUnfinished), 'a command never ended');
      assert.equal(state.relay, plug.relay, 'shows the wrong state');
      assert.equal(state.cutoff, null, 'a cut-off never ended');
      assert.ok(!debt || debt.paid || debt.excused, 'a restore that was owed never happened');
    },
  };
}
