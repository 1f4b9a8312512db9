/** What an athlete sees of each session. */
export const shownBy = sessions =>
  sessions.map(({ id, date, sport, title, plannedDurationS, blocks, status, doneS, excused }) => ({
    id,
    date,
    sport,
    title,
    plannedDurationS,
    blocks,
    status,
    doneS,
    isExcused: Boolean(excused),
  }));
