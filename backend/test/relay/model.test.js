import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { CABLE_KINDS, HOUR_MS, LIMITS, MINUTE_MS, SECOND_MS } from '#contract';
import { createRig } from './model/rig.js';
import { createWitness } from './model/witness.js';

// For a deeper search: RELAY_MODEL_RUNS=100000 RELAY_MODEL_SEED=7 node --test <this file>
const numRuns = Number(process.env.RELAY_MODEL_RUNS ?? 1500);
const seed = Number(process.env.RELAY_MODEL_SEED ?? 2027);

const oneOf = fc.constantFrom;
const seconds = (...choices) => oneOf(...choices.map((choice) => choice * SECOND_MS));
const rarely = oneOf(false, false, false, true);
const way = oneOf('down', 'up');

const action = (weight, name, argument = fc.constant(null)) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(name), argument),
});

const anyAction = fc.oneof(
  action(5, 'command', oneOf({ type: 'relay_on' }, { type: 'relay_off' })),
  action(5, 'command', fc.record({ type: oneOf('timed_cutoff'), durationMin: oneOf(1, 2, 30) })),
  action(3, 'press'),
  action(3, 'lose', way),
  action(6, 'deliver', fc.array(way, { minLength: 1, maxLength: 5 })),
  action(1, 'disconnect'),
  action(4, 'connect'),
  action(1, 'reboot', fc.boolean()),
  action(1, 'restart', seconds(1, 40, 4000)),
  action(1, 'fault', oneOf('commitFails', 'diesAfterCommit')),
  action(4, 'jump', seconds(1, 6, 11, 29, 31, 90, 4000)),
  action(3, 'jumpToRestore', seconds(-6, -0.01, 0, 2, 45)),
  action(1, 'habits', fc.record({ locked: rarely, ignoresSwitching: rarely })),
);

const stepsWith = (flows) => fc.array(fc.tuple(anyAction, flows), { maxLength: 30, size: 'max' });

// After a step, a good wire mostly carries all that is on it. On a bad one, messages cross.
const steps = fc.oneof(stepsWith(oneOf(true, true, false)), stepsWith(rarely));

const anyHabits = fc.record({
  oldFirmware: oneOf(false, false, false, false, false, true),
  feedsRouter: rarely,
  stockSettings: rarely,
  powerOnState: oneOf('saved', 'off', 'on'),
  timerSurvivesSet: rarely,
  timerSurvivesReboot: rarely,
  lateOutputMs: seconds(0, 0, 0, 20),
});

function play(kind, habits, sequence) {
  const witness = createWitness();
  const { actions, plug, state, isLinked } = createRig({ kind, habits }, witness);
  function wait(...spansMs) {
    for (const spanMs of spansMs) {
      if (!isLinked()) actions.connect();
      actions.flow();
      actions.jump(spanMs);
      actions.flow();
    }
  }

  wait(MINUTE_MS);
  for (const [[name, argument], flows] of sequence) {
    actions[name](argument);
    if (flows) actions.flow();
  }

  actions.mend();
  actions.connect();
  wait(LIMITS.commandTimeoutMs, HOUR_MS, MINUTE_MS, MINUTE_MS);
  witness.finished(plug, state());
  return witness.seen;
}

for (const kind of CABLE_KINDS) {
  test(`${kind}: every promise holds through random commands, presses, losses and restarts`, () => {
    const outcomes = new Set();
    const property = fc.property(anyHabits, steps, (habits, sequence) => {
      play(kind, habits, sequence).forEach((outcome) => outcomes.add(outcome));
    });
    fc.assert(property, { seed, numRuns });

    const ownFailure =
      kind === 'shelly' ? 'relay_off timer_not_cleared' : 'timed_cutoff firmware_too_old';
    const expected = ['relay_on', 'relay_off', 'timed_cutoff']
      .flatMap((type) =>
        ['confirmed', 'timed_out', 'device_offline', 'refused_by_device'].map(
          (outcome) => `user ${type} ${outcome}`,
        ),
      )
      .concat('restore relay_on confirmed', 'restore relay_on timed_out', `user ${ownFailure}`);
    const unmet = expected.filter((outcome) => !outcomes.has(outcome));
    assert.deepEqual(unmet, [], 'the sequences must reach every kind of outcome');
  });
}
