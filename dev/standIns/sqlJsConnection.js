import { memoize } from 'es-toolkit';

/** The app's database connection, on an open sql.js file. */
export function sqlJsConnection(file) {
  return {
    async query(sql, params = []) {
      const [{ columns, values } = { values: [] }] = file.exec(sql, params);
      return values.map(row =>
        Object.fromEntries(columns.map((column, index) => [column, row[index]])),
      );
    },

    async batch(statements) {
      const prepared = memoize(sql => file.prepare(sql));
      file.run('BEGIN');
      try {
        for (const [sql, params] of statements) prepared(sql).run(params);
        file.run('COMMIT');
      } catch (error) {
        file.run('ROLLBACK');
        throw error;
      } finally {
        prepared.cache.forEach(statement => statement.free());
      }
    },

    close: async () => file.close(),
  };
}
