/** Ids settle every tie, so that no result depends on the order in which things arrived. */
export const byId = (a, b) => (a.id < b.id ? -1 : Number(a.id > b.id));

export function oldestFirst(a, b) {
  if (a.localDate !== b.localDate) return a.localDate < b.localDate ? -1 : 1;
  return Date.parse(a.startAt) - Date.parse(b.startAt) || byId(a, b);
}

export const newestFirst = (a, b) => oldestFirst(b, a);
