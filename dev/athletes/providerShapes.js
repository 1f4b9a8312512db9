// One performed effort, as each provider would hold it.
const STRAVA_TYPES = {
  swim: 'Swim',
  bike: 'Ride',
  run: 'Run',
  strength: 'WeightTraining',
  other: 'Hike',
};

export const asStravaActivity = ({ recording, ...effort }, { name, start }) => ({
  id: start.valueOf(),
  name,
  sport_type: STRAVA_TYPES[effort.sport],
  device_name: effort.sport === 'bike' ? 'Garmin Edge 540' : 'Garmin Forerunner 265',
  start_date: `${start.toISOString().slice(0, 19)}Z`,
  start_date_local: start.format('YYYY-MM-DDTHH:mm:ss[Z]'),
  moving_time: effort.durationS,
  elapsed_time: effort.durationS,
  distance: effort.distanceM ?? 0,
  total_elevation_gain: effort.elevationM ?? 0,
  average_heartrate: effort.avgHr,
  average_watts: effort.avgPowerW,
  device_watts: Boolean(effort.avgPowerW),
  calories: effort.calories,
  laps: recording.laps.map(({ elapsedS }) => ({ elapsed_time: elapsedS, moving_time: elapsedS })),
  streams: {
    time: recording.timeS,
    distance: recording.distanceM,
    heartrate: recording.hr,
    watts: recording.powerW,
    altitude: recording.altitudeM,
  },
});

export const asHealthEntry = (
  { recording: { timeS, distanceM, hr, powerW, altitudeM, laps }, ...effort },
  { start },
) => ({
  workout: {
    ...effort,
    workoutId: String(start.valueOf()),
    device: 'Apple Watch',
    startAt: start.toISOString(),
    endAt: start.add(effort.durationS, 'second').toISOString(),
  },
  recordings: {
    distance: { timeS, distanceM },
    power: effort.avgPowerW ? { timeS, powerW } : null,
    hr: { timeS, hr },
    altitude: { timeS, altitudeM },
    laps,
  },
});
