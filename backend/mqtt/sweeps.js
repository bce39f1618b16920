const SWEEP_EVERY_MS = 40;
// Fewer sockets than this in one sweep's time, and gathering them would save nothing.
const BUSY_FROM = 12;

/**
 * Gathers the sockets of a busy fleet and has them read together. One at a time, each message
 * would find the processor's caches cold and cost several times as much.
 */
export function createSweeps() {
  let gathered = [];
  let arrivals = 0;
  let busy = false;
  let timer = null;

  function sweep() {
    const reads = gathered;
    gathered = [];
    busy = arrivals >= BUSY_FROM;
    arrivals = 0;
    timer = busy ? timer.refresh() : null;
    for (const read of reads) read();
  }

  /** Returns true if it will call `read` in the next sweep, and false if the caller may read now. */
  return function putOff(read) {
    arrivals += 1;
    timer ??= setTimeout(sweep, SWEEP_EVERY_MS).unref();
    if (busy) gathered.push(read);
    return busy;
  };
}
