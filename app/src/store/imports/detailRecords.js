const RECORDED_FIELDS = ['sport', 'distanceM', 'elapsedS', 'avgPowerW'];

/** False after a crop or a change of sport, which outdates the curve and the best efforts. */
export const isSameRecording = (stored, source) =>
  RECORDED_FIELDS.every(field => stored?.[field] === source[field]);

/** A source's detail and curve, as `saveSources` takes them. */
export function detailRecords(id, { speedSeries = [], bests = {}, ...fields }) {
  const hasCurve = speedSeries.length > 0;
  return {
    detail: { id, bests, hasCurve, ...fields },
    ...(hasCurve && { curve: { id, speedSeries } }),
  };
}
