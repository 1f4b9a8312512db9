const FIGURES = {
  hr: (format, bpm) => format.heartRate(bpm),
  power: (format, watts) => format.power(watts),
  pace: (format, mps) => format.pace(mps, 'run'),
  swim: (format, mps, poolUnit) => format.pace(mps, 'swim', poolUnit),
  effort: (format, effort) => ({ value: format.number(effort), unit: '/10' }),
};

export const isPaceKind = kind => kind === 'pace' || kind === 'swim';

export const poolUnitOf = ({ pool }) => (pool === '25yd' ? 'yd' : 'm');

/** A threshold or a bound, in the measure of its kind of zone. */
export const zoneFigure = (format, kind, value, poolUnit) => FIGURES[kind](format, value, poolUnit);

/** A range with its smaller figure first, which for a pace is the faster end. */
export function targetFigure(format, { kind, low, high }, poolUnit) {
  const ends = isPaceKind(kind) ? [high, low] : [low, high];
  return format.range(...ends.map(value => zoneFigure(format, kind, value, poolUnit)));
}

/** A zone between two bounds, of which the outer zones lack one. */
export function zoneRangeText(format, kind, low, high) {
  if (low && high) return targetFigure(format, { kind, low, high }).text;
  const figuresAreLower = isPaceKind(kind) ? !high : !low;
  return `${figuresAreLower ? '<' : '>'}\u00a0${zoneFigure(format, kind, low ?? high).text}`;
}
