import { startCase } from 'es-toolkit';
import { getFitGarminProductDisplayName } from 'fit-file-parser/profile';
import { sportNamed } from '../sportNames.js';
import { readFitMessages } from './messages.js';
import { pointsOfBeats } from './packedFields.js';

// Before this, a FIT time counts from when the device was switched on.
const FIRST_REAL_TIME_MS = Date.parse('1998-07-03T21:24:16Z');
// A length's start is rounded to the second, so a shorter gap is no rest.
const SHORTEST_REST_MS = 2000;
const SHORTEST_LEG_MS = 60_000;
const BIKE_COMPUTERS = /\b(edge|elemnt|karoo)\b/i;

function sportOf({ sport = 'generic', sub_sport: subSport }, device) {
  const unnamed = BIKE_COMPUTERS.test(device) ? 'bike' : null;
  return sportNamed(`${sport} ${subSport}`) ?? (sport === 'generic' ? unnamed : 'other');
}

function deviceOf({ manufacturer, product, product_name: productName } = {}) {
  const model = manufacturer === 'garmin' && getFitGarminProductDisplayName(product);
  if (model) return `Garmin ${model}`;
  return productName ?? (typeof manufacturer === 'string' ? startCase(manufacturer) : null);
}

const totalsOf = summary => ({
  durationS: summary.total_timer_time,
  elapsedS: summary.total_elapsed_time,
  distanceM: summary.total_distance,
  elevationM: summary.total_ascent,
  calories: summary.total_calories,
  avgHr: summary.avg_heart_rate,
  avgPowerW: summary.avg_power,
});

// A session's own timestamp may be its end, its start or the start of the whole race.
const endMsOf = ({ start_time: start, total_elapsed_time: elapsedS, total_timer_time: timerS }) =>
  Number(start) + (Math.max(elapsedS || 0, timerS || 0) || Infinity) * 1000;

/** A device writes each leg's summary at its end, so one that died leaves its last leg without. */
function sessionsOf({ session: sessions, activity, sport, lap, points }) {
  const { sport: name, sub_sport: subName } = sport.at(-1) ?? lap.at(-1) ?? {};
  const open = { sport: name, sub_sport: subName };
  if (!sessions.length) return [open];
  const endMs = endMsOf(sessions.at(-1));
  const goesOn = !activity.length && points.at(-1)?.atMs > endMs + SHORTEST_LEG_MS;
  return goesOn ? [...sessions, { ...open, start_time: endMs }] : sessions;
}

/** A pool watch knows distance by lengths; its records hold little or none. */
function pointsOfLengths(lengths, poolM) {
  let turnMs = 0;
  return lengths.flatMap(({ start_time: start, total_elapsed_time: seconds }, index) => {
    const startMs = Math.abs(start - turnMs) < SHORTEST_REST_MS ? turnMs : Number(start);
    turnMs = startMs + seconds * 1000;
    return [
      { atMs: startMs, distanceM: index * poolM },
      { atMs: turnMs, distanceM: (index + 1) * poolM },
    ];
  });
}

function recordingOf(session, isOnly, messages) {
  const [startMs, endMs] = [Number(session.start_time), endMsOf(session)];
  const isDuring = ({ atMs }) => atMs >= startMs && atMs <= endMs;
  const isOwn = ({ start_time: start }) => isOnly || (start >= startMs && start < endMs - 1000);
  const recorded = isOnly ? messages.points : messages.points.filter(isDuring);
  const beats = recorded.some(point => point.hr) ? [] : pointsOfBeats(messages.hr).filter(isDuring);
  const swum = messages.length.filter(each => each.length_type === 'active' && isOwn(each));
  const points =
    swum.length && session.pool_length
      ? pointsOfLengths(swum, session.pool_length).concat(
          recorded.map(({ atMs, hr }) => ({ atMs, hr })),
        )
      : recorded;
  return {
    startMs,
    points: points.concat(beats),
    laps: messages.lap
      .filter(isOwn)
      .map(lap => ({ atMs: Number(lap.start_time), ...totalsOf(lap) })),
    incomplete: messages.isCut && !(messages.points.at(-1)?.atMs >= endMs - SHORTEST_LEG_MS),
  };
}

function clockOf(activity) {
  const aheadMs = activity?.local_timestamp - activity?.timestamp;
  return activity?.timestamp < FIRST_REAL_TIME_MS
    ? { wallClockAheadMs: aheadMs }
    : { utcOffsetS: aheadMs / 1000 };
}

function tracksOf(messages) {
  const device = deviceOf(messages.file_id[0]);
  const sessions = sessionsOf(messages);
  return sessions
    .filter(session => session.sport !== 'transition')
    .map(session => ({
      sport: sportOf(session, device),
      device,
      virtual: session.sub_sport === 'virtual_activity',
      ...clockOf(messages.activity[0]),
      totals: totalsOf(session),
      ...recordingOf(session, sessions.length === 1, messages),
    }));
}

/** One track for each leg of each activity. */
export const readFit = async (bytes, onProgress) =>
  (await readFitMessages(bytes, onProgress)).flatMap(tracksOf);
