/** "Run · 45 min": the time done once there is any, else the time planned. */
export const sessionLine = ({ sport, doneS, plannedDurationS }, { t, format }) =>
  `${t(`sports.${sport}`)} · ${format.duration(doneS || plannedDurationS).text}`;
