import pg from 'pg';

export function createPool({ DATABASE_URL, DATABASE_POOL_SIZE }, logger) {
  const pool = new pg.Pool({
    connectionString: DATABASE_URL,
    max: DATABASE_POOL_SIZE,
    connectionTimeoutMillis: 10_000,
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
