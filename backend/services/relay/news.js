import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

/** Tells waiting requests, here and in other processes, that a cable's stored state has changed. */
export function createNews({ store, log, onChangedElsewhere, onMissed }) {
  const self = randomUUID();
  const listeners = new EventEmitter().setMaxListeners(0);
  const publishing = new Set();
  const wake = (cableIds) => cableIds.forEach((cableId) => listeners.emit(cableId));

  function hear(cableIds) {
    wake(cableIds);
    cableIds.forEach((cableId) => onChangedElsewhere(cableId));
  }

  const subscriptions = [
    store.bus.subscribe('relay', ({ from, cableIds }) => {
      if (from !== self) hear(cableIds);
    }),
    store.bus.subscribe('cable', ({ cableId, change }) => {
      if (change !== 'connected') hear([cableId]);
    }),
    store.bus.subscribe('resync', () => {
      wake(listeners.eventNames());
      onMissed();
    }),
  ];

  return {
    announce(cableIds) {
      wake(cableIds);
      if (!store.bus.shared) return;
      const sending = store.bus
        .publish('relay', { from: self, cableIds })
        .catch((error) => log.warn({ err: error }, 'Other processes were not told of a change'))
        .finally(() => publishing.delete(sending));
      publishing.add(sending);
    },

    /** Calls `listener` at each change, until the function that is returned is called. */
    listen(cableId, listener) {
      listeners.on(cableId, listener);
      return () => listeners.off(cableId, listener);
    },

    idle: () => Promise.all(publishing),
    stop: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  };
}
