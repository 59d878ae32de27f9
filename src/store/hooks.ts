import {createContext, use, useCallback, useSyncExternalStore} from 'react';
import {subscribe} from 'valtio/vanilla';
import type {Store} from './store';
import type {State} from './state';

export const StoreContext = createContext<Store | null>(null);

export function useStore(): Store {
  const store = use(StoreContext);
  if (store === null) {
    throw new Error('useStore was called outside StoreContext');
  }
  return store;
}

/** Re-renders only when `select` returns another value, so it must not create an object. */
export function useStoreState<Value>(select: (state: State) => Value): Value {
  const {state} = useStore();
  const subscribeToState = useCallback(
    (listener: () => void) => subscribe(state, listener, true),
    [state],
  );
  return useSyncExternalStore(subscribeToState, () => select(state));
}
