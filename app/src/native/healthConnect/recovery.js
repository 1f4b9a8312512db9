import { SleepStageType } from 'react-native-health-connect';
import { accessTo } from './access.js';
import { fromEarliestAllowed, readAllRecords, since } from './records.js';

// Android's STAGE_TYPE_AWAKE_IN_BED, which the library passes on and doesn't name.
const AWAKE_IN_BED = 7;
const NOT_ASLEEP = [SleepStageType.AWAKE, SleepStageType.OUT_OF_BED, AWAKE_IN_BED];

const KINDS = {
  hrv: {
    recordType: 'HeartRateVariabilityRmssd',
    samplesOf: ({ time, heartRateVariabilityMillis }) => [
      { at: time, value: heartRateVariabilityMillis },
    ],
  },
  restingHr: {
    recordType: 'RestingHeartRate',
    samplesOf: ({ time, beatsPerMinute }) => [{ at: time, value: beatsPerMinute }],
  },
  sleep: {
    recordType: 'SleepSession',
    samplesOf: night =>
      (night.stages.length ? night.stages : [night])
        .filter(({ stage }) => !NOT_ASLEEP.includes(stage))
        .map(({ startTime, endTime }) => ({ at: startTime, endAt: endTime })),
  },
};

const { requestAccess, withAccess } = accessTo({
  oneOf: Object.values(KINDS).map(({ recordType }) => recordType),
  also: ['ReadHealthDataHistory'],
});

export const recovery = {
  connect: requestAccess,

  read: (kind, instant) =>
    withAccess(async readable => {
      const { recordType, samplesOf } = KINDS[kind];
      if (!readable.has(recordType)) return [];
      const records = await fromEarliestAllowed(
        from => readAllRecords(recordType, since(from)),
        instant,
      );
      return records.flatMap(record =>
        samplesOf(record).map(sample => ({
          ...sample,
          source: `${recordType} ${record.metadata.dataOrigin}`,
        })),
      );
    }),
};
