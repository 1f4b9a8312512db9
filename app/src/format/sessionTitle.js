/** A tune-up race or a regular session goes by the name that the athlete gave it. */
export const sessionTitle = ({ raceName, regular, title }, t) =>
  raceName || regular?.name || t(`workouts.${title}.title`);

/** The key of its `purpose` and `cues`. A regular session made easy is still the group's. */
export const textsOf = ({ regular, sport, title }) =>
  `workouts.${regular ? `${sport}Regular` : title}`;
