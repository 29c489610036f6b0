const stores = new Set();

/** Wraps zustand's `create`, so that `resetStores` reaches every store of the app. */
export function trackStores(createStore) {
  function createTrackedStore(initializer) {
    const store = createStore(initializer);
    stores.add(store);
    return store;
  }
  return (initializer) => (initializer ? createTrackedStore(initializer) : createTrackedStore);
}

export function resetStores() {
  for (const store of stores) store.setState(store.getInitialState(), true);
}
