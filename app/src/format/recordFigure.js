/** A personal record's value as `{value, unit?, text}`. Its name is the text `records.<metric>`. */
export function recordFigure({ metric, value }, format) {
  if (metric === 'longestRide') return format.distance(value, 'bike');
  if (metric === 'best20minPower') return format.power(value);
  return { value: format.clock(value), text: format.clock(value) };
}
