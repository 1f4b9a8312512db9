import { open } from '@op-engineering/op-sqlite';
import { Mutex } from 'es-toolkit';

// AppDelegate.swift keeps this folder out of iCloud backups.
const FOLDER = 'Training';

export const database = {
  async open(name) {
    const db = open({ name: `${name}.sqlite`, location: FOLDER });
    const mutex = new Mutex();

    // op-sqlite starts a batch a tick late and interrupts running work on close. Unless calls take
    // turns, a query overtakes the batch before it and closing loses it.
    const inTurn =
      work =>
      async (...args) => {
        await mutex.acquire();
        try {
          return await work(...args);
        } finally {
          mutex.release();
        }
      };

    return {
      query: inTurn(async (sql, params) => (await db.execute(sql, params)).rows),
      batch: inTurn(async statements => {
        if (statements.length > 0) await db.executeBatch(statements);
      }),
      close: inTurn(() => db.close()),
      destroy: inTurn(() => db.delete()),
    };
  },
};
