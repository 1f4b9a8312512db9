/** A stand-in's state: it outlives a reload, and the dev panel can watch it. */
export async function remembered(storage, name, initial) {
  const key = `dev:${name}`;
  const listeners = new Set();
  let value = JSON.parse(await storage.getItem(key)) ?? initial;
  return {
    get: () => value,
    set(next) {
      value = next;
      listeners.forEach(listener => listener(value));
      return storage.setItem(key, JSON.stringify(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
