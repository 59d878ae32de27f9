import type {Unsubscribe} from '../../src/services/system';

export function createEmitter<Event = void>() {
  const listeners = new Set<(event: Event) => void>();
  return {
    emit: (event: Event) => [...listeners].forEach(listener => listener(event)),
    subscribe(listener: (event: Event) => void): Unsubscribe {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    hasListeners: () => listeners.size > 0,
  };
}
