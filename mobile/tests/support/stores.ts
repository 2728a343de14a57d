const { create } = jest.requireActual('zustand');

const stores = [];

/** Replaces zustand's `create`, in its plain and its curried form. */
export function createResettableStore(initializer) {
  if (!initializer) return createResettableStore;
  const store = create(initializer);
  stores.push(store);
  return store;
}

export function resetStores() {
  for (const store of stores) store.setState(store.getInitialState(), true);
}
