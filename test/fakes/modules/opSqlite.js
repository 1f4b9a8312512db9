import initSqlJs from 'sql.js';
import { sqlJsConnection } from '../../../dev/standIns/sqlJsConnection.js';
import { install } from './install.js';

export const databaseFiles = new Map();

const openFiles = new Map();

/** What is on disk if the process dies now. */
export const flushDatabases = () =>
  openFiles.forEach((path, file) => databaseFiles.set(path, file.export()));

let SQL;
export const loadSqlite = async () => {
  SQL = await initSqlJs();
};

function open({ name, location }) {
  const path = `${location}/${name}`;
  const file = new SQL.Database(databaseFiles.get(path));
  openFiles.set(file, path);
  const connection = sqlJsConnection(file);
  return {
    execute: async (sql, params) => ({ rows: await connection.query(sql, params) }),
    async executeBatch(commands) {
      if (commands.length === 0) throw new Error('No SQL commands provided');
      await connection.batch(commands);
    },
    async flushPendingReactiveQueries() {},
    close() {
      databaseFiles.set(path, file.export());
      openFiles.delete(file);
      file.close();
    },
    delete() {
      databaseFiles.delete(path);
      openFiles.delete(file);
      file.close();
    },
  };
}

delete global.__OPSQLiteProxy;
install('OPSQLite', {
  install() {
    global.__OPSQLiteProxy = { open };
    return true;
  },
});
