/**
 * Kills the app just before or after one of its next writes to disk. From then on nothing that the
 * dead app does has any effect, which is all that a crash means for what is stored.
 */
export function createFuse() {
  const connections = new Set();
  let life;

  function burn(own, happened) {
    own.stepsLeft -= 1;
    if (own.stepsLeft < 0) throw Object.assign(new Error('Crashed'), { happened });
  }

  function guard(own, service, ...methods) {
    const guarded = methods.map(method => [
      method,
      async (...parameters) => {
        burn(own, false);
        await service[method](...parameters);
        burn(own, true);
      },
    ]);
    return { ...service, ...Object.fromEntries(guarded) };
  }

  function tracked(connection) {
    connections.add(connection);
    const ending = method => async () => connections.delete(connection) && connection[method]();
    return { ...connection, close: ending('close'), destroy: ending('destroy') };
  }

  return {
    light: steps => (life.stepsLeft = steps),
    /** The system closes the files of an app that has died. */
    async finish() {
      life.stepsLeft = -1;
      for (const connection of connections) await connection.close();
      connections.clear();
    },

    adaptServices(services) {
      const own = (life = { stepsLeft: Infinity });
      const open = async name =>
        guard(own, tracked(await services.database.open(name)), 'batch', 'destroy');
      return {
        ...services,
        database: { open },
        storage: guard(own, services.storage, 'setItem', 'removeItem'),
        keychain: guard(own, services.keychain, 'set', 'clear'),
        crashReports: {
          record: error => own.stepsLeft >= 0 && services.crashReports.record(error),
        },
      };
    },
  };
}
