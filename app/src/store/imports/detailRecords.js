const RECORDED_FIELDS = ['sport', 'distanceM', 'elapsedS', 'avgPowerW'];

/** False after a crop or a change of sport, which outdates the curve and the best efforts. */
export const isSameRecording = (stored, source) =>
  RECORDED_FIELDS.every(field => stored?.[field] === source[field]);
