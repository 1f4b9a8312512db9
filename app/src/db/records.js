const PAGE_SIZE = 500;

/** The kinds that pile up over the years, each with the kind whose `date` column dates it. */
const DATED_BY = { session: 'session', mark: 'mark', sourceDetail: 'source', source: 'source' };
export const DATED_KINDS = Object.keys(DATED_BY);

// One JSON text crosses the bridge far faster than many rows.
const ALL = 'SELECT group_concat(body) AS bodies FROM records WHERE kind = ?';
const RECENT = `${ALL} AND id IN (SELECT id FROM records WHERE kind = ? AND date >= ?)`;
const OLDER_PAGE = `
  SELECT group_concat(body) AS bodies, max(id) AS lastId FROM (
    SELECT id, body FROM records AS own WHERE kind = ? AND id > ? AND NOT EXISTS (
      SELECT 1 FROM records WHERE kind = ? AND id = own.id AND date >= ?
    ) ORDER BY id LIMIT ${PAGE_SIZE}
  )`;

const recordsOf = ([{ bodies }]) => JSON.parse(`[${bodies ?? ''}]`);

export function recordsIn({ query }) {
  const read = (sql, values) => query(sql, values).then(recordsOf);

  return {
    readRecords: kind => read(ALL, [kind]),
    readRecord: async (kind, id) => (await read(`${ALL} AND id = ?`, [kind, id]))[0],
    readRecent: (kind, since) => read(RECENT, [kind, DATED_BY[kind], since]),

    /** All that `readRecent` leaves, in pages so that taps get through. */
    async readOlder(kind, since) {
      const records = [];
      for (let after = ''; after !== null;) {
        const page = await query(OLDER_PAGE, [kind, after, DATED_BY[kind], since]);
        records.push(...recordsOf(page));
        after = page[0].lastId;
      }
      return records;
    },
  };
}
