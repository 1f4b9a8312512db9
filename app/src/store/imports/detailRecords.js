/** A source's detail and curve, as `saveSources` takes them. */
export function detailRecords(id, { speedSeries = [], bests = {}, ...fields }) {
  const hasCurve = speedSeries.length > 0;
  return {
    detail: { id, bests, hasCurve, ...fields },
    ...(hasCurve && { curve: { id, speedSeries } }),
  };
}
