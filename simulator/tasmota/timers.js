/** TimedPower's timers. They live in RAM, and only TimedPower itself clears them. */
export function createTimers(clock) {
  let timers = [];
  return {
    /** A new timer replaces one with the same end, and stays beside one with the opposite end. */
    start(durationMs, to) {
      timers = [
        ...timers.filter((timer) => timer.to !== to),
        { dueAt: clock.now() + durationMs, to },
      ];
      timers.sort((a, b) => a.dueAt - b.dueAt);
    },
    clear() {
      timers = [];
    },
    next: () => timers[0] ?? null,
    takeDue: () => (timers.length > 0 && timers[0].dueAt <= clock.now() ? timers.shift() : null),
    list: () =>
      timers.map(({ dueAt, to }) => ({
        Remaining: dueAt - clock.now(),
        Command: `Power1 ${to === 'on' ? 1 : 0}`,
      })),
  };
}
