import { open } from '@op-engineering/op-sqlite';
import { limitAsync } from 'es-toolkit';

// AppDelegate.swift keeps this folder out of iCloud backups.
const FOLDER = 'Training';

export const database = {
  async open(name) {
    const db = open({ name: `${name}.sqlite`, location: FOLDER });
    // op-sqlite starts a batch a tick late and interrupts running work on close. Unless calls take
    // turns, a query overtakes the batch before it and closing loses it.
    const inTurn = limitAsync(async work => work(), 1);

    return {
      query: async (sql, params) => (await inTurn(() => db.execute(sql, params))).rows,
      async batch(statements) {
        if (statements.length > 0) await inTurn(() => db.executeBatch(statements));
      },
      close: () => inTurn(() => db.close()),
      destroy: () => inTurn(() => db.delete()),
    };
  },
};
