import { setImmediate as nextTurn } from 'node:timers/promises';

// Small enough for a round to leave the event loop free, and for its ids to fit one notification.
const ROUND_SIZE = 100;

/**
 * Runs jobs in order for each cable, and the first jobs of many cables together in one round, so
 * that a fleet that reconnects costs few commits. `shortcut(job)` may settle a job by itself;
 * `runRound(jobs)` gives one result for each of the others.
 */
export function createLane({ shortcut, runRound }) {
  const queues = new Map();
  let draining = null;

  function takeRound() {
    const round = [];
    for (const [cableId, queue] of queues) {
      while (queue.length > 0 && shortcut(queue[0].job)) queue.shift().resolve();
      if (queue.length === 0) queues.delete(cableId);
      else if (round.push(queue[0]) === ROUND_SIZE) break;
    }
    return round;
  }

  async function run(round) {
    try {
      const results = await runRound(round.map(({ job }) => job));
      round.forEach(({ resolve }, index) => resolve(results[index]));
    } catch (error) {
      round.forEach(({ reject }) => reject(error));
    }
    // To the back of the line, so that a busy cable cannot keep the others waiting.
    for (const { job } of round) {
      const rest = queues.get(job.cableId).slice(1);
      queues.delete(job.cableId);
      if (rest.length > 0) queues.set(job.cableId, rest);
    }
  }

  async function drain() {
    while (queues.size > 0) {
      await nextTurn();
      const round = takeRound();
      if (round.length > 0) await run(round);
    }
    draining = null;
  }

  return {
    /** Callers that have nobody to tell may ignore the promise, even when it is rejected. */
    add(job) {
      const done = new Promise((resolve, reject) => {
        if (!queues.has(job.cableId)) queues.set(job.cableId, []);
        queues.get(job.cableId).push({ job, resolve, reject });
      });
      done.catch(() => {});
      draining ??= drain();
      return done;
    },
    jobsOf: (cableId) => queues.get(cableId)?.map(({ job }) => job) ?? [],
    async idle() {
      while (draining) await draining;
    },
  };
}
