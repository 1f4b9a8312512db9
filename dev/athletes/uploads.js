import { recordingRecords, sourceId, summariseRecording } from '@tercet/core';

const TWIN_SHARE = 0.25;
const STRAVA_DEVICES = { bike: 'Garmin Edge 540', run: 'Garmin Forerunner 265' };

function providersOf(sport, recordsWith, random) {
  if (!STRAVA_DEVICES[sport] || !recordsWith.includes('strava')) return ['health'];
  return random.chance(TWIN_SHARE) ? ['strava', 'health'] : ['strava'];
}

/** The records that importing one effort leaves: some arrive from two providers. */
export function uploadsOf(
  { recording, calories, ...effort },
  { number, name, start, recordsWith },
  random,
) {
  const { curve, bests } = summariseRecording({ sport: effort.sport, ...recording });
  return providersOf(effort.sport, recordsWith, random).map((provider, copy) => {
    const externalId = `sample-${number}`;
    const id = sourceId(provider, externalId);
    return {
      source: {
        ...effort,
        id,
        provider,
        externalId,
        name: name ?? null,
        device: provider === 'strava' ? STRAVA_DEVICES[effort.sport] : 'Apple Watch',
        startAt: start.add(20 * copy, 'second').toISOString(),
        localDate: start.format('YYYY-MM-DD'),
        utcOffsetS: start.utcOffset() * 60 || 0,
        elapsedS: effort.durationS,
      },
      ...recordingRecords(id, { calories, bests, curve: copy ? undefined : curve }),
    };
  });
}
