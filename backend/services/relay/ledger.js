import { LIMITS, MINUTE_MS, SECOND_MS } from '#contract';
import {
  findCommandByKey,
  findUserCommandBack,
  insertCommand,
  lockDeviceOf,
  updateCommand,
} from '../../models/commands.js';
import { lockRelays, writeRelays } from '../../models/relays.js';
import { Refusal } from '../../refusal.js';

/** Commits the decisions of one round. `decideFor(job, state)` is called with the row locked. */
export function createLedger({ store, clock, decideFor }) {
  /** The answer to a request that must not become a new command, if it is one. */
  async function screen(trx, device, { deviceKey, idempotencyKey, notAfterMs }) {
    if (device?.key !== deviceKey) return { refusal: new Refusal('not_found') };
    const repeated = idempotencyKey && (await findCommandByKey(trx, deviceKey, idempotencyKey));
    if (repeated) return { command: repeated };
    // A phone's stalled socket can deliver a request long after its user was told that it failed.
    if (clock.now() > notAfterMs) return { refusal: new Refusal('too_late') };

    const oldest = await findUserCommandBack(trx, deviceKey, LIMITS.commandsPerMinute);
    const waitMs = oldest ? oldest.createdAt + MINUTE_MS - clock.now() : 0;
    if (waitMs <= 0) return null;
    return { refusal: new Refusal('rate_limited', { retryAfterS: Math.ceil(waitMs / SECOND_MS) }) };
  }

  /** Returns the command that was begun, if any, as it was at first. */
  async function writeCommands(trx, deviceKey, commands, idempotencyKey) {
    const begun = commands.find(({ status }) => status === 'pending');
    const latest = new Map(commands.map((command) => [command.number, command]));
    let id;
    for (const command of latest.values()) {
      if (command.number !== begun?.number) await updateCommand(trx, deviceKey, command);
      else id = await insertCommand(trx, deviceKey, command, idempotencyKey);
    }
    return begun && { ...begun, id };
  }

  async function settle(trx, job, state) {
    const { cableId, asker } = job;
    let device = asker && (await lockDeviceOf(trx, store, cableId));
    const answer = asker && (await screen(trx, device, asker));
    if (answer) return answer;

    const decision = decideFor(job, state);
    if (decision.refusal) return { refusal: new Refusal(decision.refusal) };
    if (decision.commands.length === 0) return { decision };

    // A cable that has no device is still restored, with nobody to list the command for.
    device ??= await lockDeviceOf(trx, store, cableId);
    const command =
      device && (await writeCommands(trx, device.key, decision.commands, asker?.idempotencyKey));
    return { decision, command };
  }

  return (jobs) =>
    store.transaction(async (trx) => {
      const cableIds = jobs.map(({ cableId }) => cableId);
      const states = await lockRelays(trx, store, cableIds);
      const results = [];
      const changes = [];
      for (const job of jobs) {
        const state = states.get(job.cableId);
        const result = await settle(trx, job, state);
        if (result.decision && result.decision.state !== state) {
          changes.push([job.cableId, result.decision.state]);
        }
        results.push(result);
      }
      if (changes.length > 0) await writeRelays(trx, changes);
      return { results, changed: changes.map(([cableId]) => cableId) };
    });
}
