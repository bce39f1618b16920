/** Calls `handle(value, previous)` whenever `select(state)` changes. Gives the way to stop. */
export function onChange(store, select, handle) {
  let value = select(store.getState());
  return store.subscribe(() => {
    const previous = value;
    value = select(store.getState());
    if (value !== previous) handle(value, previous);
  });
}
