import { create } from 'zustand';

const accountStores = [];

/** Creates a zustand store that returns to `initialState` whenever the session ends. */
export function createAccountStore(initialState) {
  const store = create(() => initialState);
  accountStores.push(store);
  return store;
}

export function resetAccountStores() {
  accountStores.forEach((store) =>
    store.setState(store.getInitialState(), true)
  );
}
