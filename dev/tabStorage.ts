import type {KeystoreStorage} from '../test/fakes/fakeKeystore';

/** Lasts as long as the tab, so that a reload is a relaunch. Each `prefix` is another phone. */
export function createTabStorage(prefix: string): KeystoreStorage {
  const storedEntries = Object.entries<string>(sessionStorage)
    .filter(([name]) => name.startsWith(prefix))
    .map(([name, value]) => [name.slice(prefix.length), value] as const);
  const entries = new Map(storedEntries);
  return {
    get: name => entries.get(name),
    keys: () => entries.keys(),
    set(name, value) {
      sessionStorage.setItem(prefix + name, value);
      return entries.set(name, value);
    },
    delete(name) {
      sessionStorage.removeItem(prefix + name);
      return entries.delete(name);
    },
  };
}
