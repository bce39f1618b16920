import { SECOND_MS } from '#contract';

/** A token bucket for each cable. It outlives the connection, or a flood would just reconnect. */
export function createAllowances({ messagesPerSecond, messageBurst, unlimitedCables }) {
  const buckets = new Map();

  /** Returns a function that spends one message, and says whether there was one to spend. */
  return function allowanceFor(cableId, connectedAt) {
    if (unlimitedCables?.has(cableId)) return () => true;
    if (!buckets.has(cableId)) buckets.set(cableId, { tokens: messageBurst, at: 0, toppedUpAt: 0 });
    const bucket = buckets.get(cableId);
    // Enough for what firmware sends as it connects, however the last connection ended.
    const toConnect = Math.min(messagesPerSecond, messageBurst);
    if (bucket.tokens < toConnect && connectedAt - bucket.toppedUpAt >= SECOND_MS) {
      Object.assign(bucket, { tokens: toConnect, toppedUpAt: connectedAt });
    }

    return function spend(now) {
      const earned = (Math.max(now - bucket.at, 0) * messagesPerSecond) / SECOND_MS;
      bucket.tokens = Math.min(bucket.tokens + earned, messageBurst);
      bucket.at = now;
      if (bucket.tokens < 1) return false;
      bucket.tokens -= 1;
      return true;
    };
  };
}
