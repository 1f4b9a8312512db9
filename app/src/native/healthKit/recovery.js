import {
  CategoryValueSleepAnalysis,
  queryCategorySamples,
  queryQuantitySamples,
} from '@kingstinct/react-native-healthkit';
import { accessTo } from './access.js';
import { isReadable } from './types.js';

// RMSSD came with iOS 27.
const TYPES = {
  hrv: [
    'HKQuantityTypeIdentifierHeartRateVariabilitySDNN',
    'HKQuantityTypeIdentifierHeartRateVariabilityRMSSD',
  ],
  restingHr: ['HKQuantityTypeIdentifierRestingHeartRate'],
  sleep: ['HKCategoryTypeIdentifierSleepAnalysis'],
};
const UNITS = { hrv: 'ms', restingHr: 'count/min' };
const NOT_ASLEEP = [CategoryValueSleepAnalysis.inBed, CategoryValueSleepAnalysis.awake];

const { requestAccess, withAccess } = accessTo(() =>
  Object.values(TYPES).flat().filter(isReadable),
);

async function readType(type, unit, since) {
  const options = { limit: 0, filter: { date: { startDate: new Date(since) } } };
  const taken = ({ sourceRevision, startDate }) => ({
    source: `${type} ${sourceRevision.source.bundleIdentifier}`,
    at: startDate.toISOString(),
  });
  if (unit) {
    const samples = await queryQuantitySamples(type, { ...options, unit });
    return samples.map(sample => ({ ...taken(sample), value: sample.quantity }));
  }
  return (await queryCategorySamples(type, options))
    .filter(stage => !NOT_ASLEEP.includes(stage.value))
    .map(stage => ({ ...taken(stage), endAt: stage.endDate.toISOString() }));
}

export const recovery = {
  connect: requestAccess,

  read: (kind, since) =>
    withAccess(async () => {
      const reads = TYPES[kind].filter(isReadable).map(type => readType(type, UNITS[kind], since));
      return (await Promise.all(reads)).flat();
    }),
};
