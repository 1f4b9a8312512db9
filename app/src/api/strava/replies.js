// Strava's replies, checked and turned into our own shapes.
import { asLabel, isRealWorkout, measured, sourceId } from '@tercet/core';
import { keyBy, round } from 'es-toolkit';
import * as z from 'zod';

const SPORTS = new Map(
  Object.entries({
    swim: ['Swim'],
    bike: ['Ride', 'GravelRide', 'MountainBikeRide', 'VirtualRide'],
    run: ['Run', 'TrailRun', 'VirtualRun'],
    strength: ['WeightTraining', 'Crossfit', 'Workout'],
  }).flatMap(([sport, types]) => types.map(type => [type, sport])),
);

const optional = schema => schema.nullish().catch(null);
const seconds = z.int().nonnegative();

const lapReply = z.object({
  start_date: optional(z.iso.datetime()),
  moving_time: seconds,
  elapsed_time: seconds,
  distance: optional(z.number()),
  average_heartrate: optional(z.number()),
  average_watts: optional(z.number()),
});

const activityReply = z.object({
  id: z.number(),
  id_str: optional(z.string().regex(/^\d{1,20}$/)),
  name: optional(z.string()),
  device_name: optional(z.string()),
  sport_type: optional(z.string()),
  type: optional(z.string()),
  start_date: z.iso.datetime(),
  // The wall clock where it happened, in spite of its `Z`.
  start_date_local: z.iso.datetime(),
  moving_time: seconds,
  elapsed_time: seconds,
  distance: optional(z.number()),
  total_elevation_gain: optional(z.number()),
  average_heartrate: optional(z.number()),
  average_watts: optional(z.number()),
  device_watts: optional(z.boolean()),
  calories: optional(z.number()),
  manual: optional(z.boolean()),
  laps: optional(z.array(lapReply)),
});

function sourceOf(activity, ownerId) {
  const { start_date: start, start_date_local: localStart } = activity;
  const externalId = activity.id_str ?? String(activity.id);
  const sport = SPORTS.get(activity.sport_type ?? activity.type) ?? 'other';
  return {
    id: sourceId('strava', externalId),
    provider: 'strava',
    externalId,
    ownerId,
    sport,
    name: asLabel(activity.name),
    device: asLabel(activity.device_name),
    startAt: new Date(start).toISOString(),
    localDate: localStart.slice(0, 10),
    utcOffsetS: Math.round((Date.parse(localStart) - Date.parse(start)) / 1000),
    ...(localStart.endsWith('T00:00:01Z') && { startHidden: true }),
    durationS: activity.moving_time || activity.elapsed_time,
    elapsedS: Math.max(activity.moving_time, activity.elapsed_time),
    distanceM: measured('distanceM', activity.distance, 1),
    elevationM: measured('elevationM', activity.total_elevation_gain),
    avgHr: measured('avgHr', activity.average_heartrate),
    avgPowerW:
      sport === 'bike' && activity.device_watts
        ? measured('avgPowerW', activity.average_watts)
        : null,
  };
}

function lapsOf(replies, source) {
  let reachedS = 0;
  return replies.map(lap => {
    const datedS = (Date.parse(lap.start_date) - Date.parse(replies[0].start_date)) / 1000;
    // Where the start is hidden, so are the laps' own.
    const startS = Math.max(datedS || 0, reachedS);
    reachedS = startS + lap.elapsed_time;
    return {
      startS,
      elapsedS: lap.elapsed_time,
      durationS: lap.moving_time,
      distanceM: lap.distance,
      avgHr: lap.average_heartrate,
      avgPowerW: source.avgPowerW && lap.average_watts,
    };
  });
}

/** Null for an activity that can't be read, so that one odd entry never stops the rest. */
export function readActivity(reply, ownerId) {
  const { data } = activityReply.safeParse(reply);
  const source = data && sourceOf(data, ownerId);
  if (!source || !isRealWorkout(source)) return null;
  const isRecorded = !data.manual && Boolean(source.distanceM || source.avgPowerW || source.avgHr);
  return {
    source,
    calories: measured('calories', data.calories),
    isRecorded,
    laps: lapsOf(data.laps ?? [], source),
  };
}

const LARGEST_SAMPLE = 1e7;
const sample = value =>
  typeof value === 'number' && Math.abs(value) < LARGEST_SAMPLE ? round(value, 3) : null;
const stream = optional(
  z.object({ data: z.array(z.unknown()).transform(data => data.map(sample)) }),
);

export const STREAM_KEYS = 'time,distance,velocity_smooth,heartrate,watts,altitude';

const streamsReply = z
  .preprocess(
    reply => (Array.isArray(reply) ? keyBy(reply, item => String(item?.type)) : reply),
    z.object(Object.fromEntries(STREAM_KEYS.split(',').map(key => [key, stream]))),
  )
  .catch({});

export function readRecording(reply, { avgPowerW }) {
  const streams = streamsReply.parse(reply);
  return {
    timeS: streams.time?.data ?? [],
    distanceM: streams.distance?.data,
    speedMps: streams.velocity_smooth?.data,
    hr: streams.heartrate?.data,
    altitudeM: streams.altitude?.data,
    powerW: avgPowerW ? streams.watts?.data : undefined,
  };
}
