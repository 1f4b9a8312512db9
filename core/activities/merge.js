import { PROVIDERS } from '../model/vocabulary.js';
import { activityBests } from './bests.js';
import { groupSources } from './groupSources.js';
import { byId, newestFirst } from './order.js';
import { weekNumberOf } from './weeks.js';

const byTrust = (a, b) =>
  PROVIDERS.indexOf(a.provider) - PROVIDERS.indexOf(b.provider) || byId(a, b);

// Providers write 0 for what they didn't measure.
function firstMeasured(records, field) {
  for (let index = 0; index < records.length; index++) {
    if (records[index]?.[field]) return records[index][field];
  }
  return null;
}

function activityOf(sources, detailsById, decisions) {
  const lead = sources[0];
  const timed = sources.find(source => !source.startHidden) ?? lead;
  const details = sources.map(source => detailsById[source.id]);
  const corrections = sources.map(source => decisions[source.id]);
  const sport = firstMeasured(corrections, 'sport') ?? lead.sport;
  const activity = {
    id: lead.id,
    sport,
    name: firstMeasured(corrections, 'name') ?? firstMeasured(sources, 'name'),
    startAt: timed.startAt,
    startHidden: timed.startHidden === true,
    localDate: lead.localDate,
    utcOffsetS: timed.utcOffsetS ?? null,
    durationS: firstMeasured(sources, 'durationS') ?? 0,
    elapsedS: firstMeasured(sources, 'elapsedS') ?? 0,
    distanceM: firstMeasured(sources, 'distanceM') ?? 0,
    elevationM: firstMeasured(sources, 'elevationM') ?? 0,
    calories: firstMeasured(details, 'calories'),
    avgHr: firstMeasured(sources, 'avgHr'),
    avgPowerW: firstMeasured(sources, 'avgPowerW'),
    isManual: lead.provider === 'manual',
    sources,
    curveSourceId: details.find(detail => detail?.hasCurve)?.id ?? null,
    bests: null,
  };
  // A recording was searched only for the efforts of the sport that it came as.
  const searched = details.filter((_detail, index) => sources[index].sport === sport);
  activity.bests = activityBests(activity, searched);
  return activity;
}

/**
 * One activity for each workout of a week, newest first, whatever the order of `sources`.
 * `details` and `decisions` are keyed by source id.
 */
export const mergeWeek = (week, sources, { details = {}, decisions = {} }) =>
  groupSources(sources, decisions)
    .filter(group => !group.some(source => decisions[source.id]?.deleted))
    .map(group => group.sort(byTrust))
    .filter(group => weekNumberOf(group[0].localDate) === week)
    .map(group => activityOf(group, details, decisions))
    .sort(newestFirst);
