const PAGE_SIZE = 500;

const dated = kind => `SELECT id FROM records WHERE kind = '${kind}' AND date >= ?`;

/** The kinds that pile up over the years, each with the query for its ids from a date on. */
const IDS_SINCE = {
  day: "SELECT id FROM records WHERE kind = 'day' AND id >= ?",
  mark: dated('mark'),
  sourceDetail: dated('source'),
  source: dated('source'),
};
export const DATED_KINDS = Object.keys(IDS_SINCE);

// One JSON text crosses the bridge far faster than many rows.
const ALL = 'SELECT group_concat(body) AS bodies FROM records WHERE kind = ?';
const recent = kind => `${ALL} AND id IN (${IDS_SINCE[kind]})`;
const olderPage = kind => `
  SELECT group_concat(body) AS bodies, max(id) AS lastId FROM (
    SELECT id, body FROM records AS own
    WHERE kind = ? AND id > ? AND NOT EXISTS (${IDS_SINCE[kind]} AND id = own.id)
    ORDER BY id LIMIT ${PAGE_SIZE}
  )`;

const recordsOf = ([{ bodies }]) => JSON.parse(`[${bodies ?? ''}]`);

export function recordsIn({ query }) {
  const read = (sql, values) => query(sql, values).then(recordsOf);

  return {
    readRecords: kind => read(ALL, [kind]),
    readRecord: async (kind, id) => (await read(`${ALL} AND id = ?`, [kind, id]))[0],
    readRecent: (kind, since) => read(recent(kind), [kind, since]),

    /** All that `readRecent` leaves, in pages so that taps get through. */
    async readOlder(kind, since) {
      const records = [];
      for (let after = ''; after !== null;) {
        const page = await query(olderPage(kind), [kind, after, since]);
        records.push(...recordsOf(page));
        after = page[0].lastId;
      }
      return records;
    },
  };
}
