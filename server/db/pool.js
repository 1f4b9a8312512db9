import pg from 'pg';

export const CONNECT_TIMEOUT_MS = 10_000;

// PostgreSQL's classes for a lost connection, no resources and a shutdown, and a standby's refusal.
const UNAVAILABLE_CODES = /^(08|53|57P|25006)/;
// pg gives its own errors no code.
const UNAVAILABLE_MESSAGES =
  /^(Connection terminated|timeout exceeded when|Query read timeout|Client has encountered a conn)/;

/** Providers' failures are wrapped where they happen, so a bare socket error is the database's. */
export const isDatabaseUnavailable = error =>
  error instanceof pg.DatabaseError
    ? UNAVAILABLE_CODES.test(error.code)
    : UNAVAILABLE_MESSAGES.test(error.message) ||
      (!error.isAxiosError &&
        /^(connect|read|write|getaddrinfo)$/.test((error.errors?.[0] ?? error).syscall));

export function createPool({ DATABASE_URL, DATABASE_POOL_SIZE }, logger) {
  const pool = new pg.Pool({
    connectionString: DATABASE_URL,
    max: DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: 30_000,
    // An instance that vanishes mid-transaction must not keep an athlete's row locked.
    idle_in_transaction_session_timeout: 60_000,
  });
  // When PostgreSQL restarts, idle and checked-out connections alike emit an error that would end
  // the process. The pool replaces them.
  pool.on('error', error => logger.warn(error, 'Lost a database connection'));
  pool.on('connect', client => client.on('error', () => {}));
  return pool;
}

export async function inTransaction(pool, work) {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await work(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Releasing with an error discards a connection that can't even roll back.
    await client.query('ROLLBACK').then(() => client.release(), client.release);
    throw error;
  }
}
