/** A tune-up race goes by the name that the athlete gave it. */
export const sessionTitle = ({ raceName, title }, t) => raceName || t(`workouts.${title}.title`);
