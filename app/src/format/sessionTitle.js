/** A tune-up race or a regular session goes by the name that the athlete gave it. */
export const sessionTitle = ({ raceName, regular, title }, t) =>
  raceName || regular?.name || t(`workouts.${title}.title`);
