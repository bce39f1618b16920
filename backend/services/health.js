import { sql } from 'kysely';

/** What this process has stored and turned away since it started. */
export const createCounters = () => ({
  readingsStored: 0,
  impossibleReadings: 0,
  malformedMessages: 0,
  foreignTopics: 0,
  oversizedPackets: 0,
  floods: 0,
  refusedLogins: 0,
});

export function createHealth({ store, recorder, links, counters }) {
  const askStore = () =>
    sql`select 1`.execute(store.db).then(
      () => null,
      (error) => error,
    );

  return {
    async check() {
      const trouble = recorder.failure() ?? (await askStore());
      return {
        status: trouble ? 'failing' : 'ok',
        // Only the code: a driver's message can name hosts and paths, and this page is public.
        ...(trouble && {
          problem: `The database cannot be written (${trouble.code ?? 'no answer'})`,
        }),
        connectedCables: links.count(),
        counters,
      };
    },
  };
}
