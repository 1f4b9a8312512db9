import { isObjectTypeAvailable, WorkoutActivityType } from '@kingstinct/react-native-healthkit';

const quantity = name => `HKQuantityTypeIdentifier${name}`;

export const WORKOUT = 'HKWorkoutTypeIdentifier';
export const HEART_RATE = quantity('HeartRate');
export const ENERGY = quantity('ActiveEnergyBurned');
export const POWER = { bike: quantity('CyclingPower') };
export const SPEED = { bike: quantity('CyclingSpeed'), run: quantity('RunningSpeed') };
export const DISTANCE = {
  swim: quantity('DistanceSwimming'),
  bike: quantity('DistanceCycling'),
  run: quantity('DistanceWalkingRunning'),
};

const UNITS = Object.fromEntries([
  [HEART_RATE, 'count/min'],
  [ENERGY, 'kcal'],
  [POWER.bike, 'W'],
  ...Object.values(SPEED).map(type => [type, 'm/s']),
  ...Object.values(DISTANCE).map(type => [type, 'm']),
]);
const SUMMED = [ENERGY, ...Object.values(DISTANCE)];

export const unitOf = type => UNITS[type];

export const statisticOf = type =>
  SUMMED.includes(type)
    ? { option: 'cumulativeSum', field: 'sumQuantity' }
    : { option: 'discreteAverage', field: 'averageQuantity' };

/** Speed and power came with iOS 16 and 17. */
export const isReadable = type => Boolean(type) && isObjectTypeAvailable(type);

export const typesToRead = () =>
  [
    WORKOUT,
    'HKWorkoutRouteTypeIdentifier',
    HEART_RATE,
    ENERGY,
    ...[DISTANCE, SPEED, POWER].flatMap(Object.values),
  ].filter(isReadable);

const SPORTS = {
  [WorkoutActivityType.swimming]: 'swim',
  [WorkoutActivityType.cycling]: 'bike',
  [WorkoutActivityType.running]: 'run',
  [WorkoutActivityType.functionalStrengthTraining]: 'strength',
  [WorkoutActivityType.traditionalStrengthTraining]: 'strength',
  [WorkoutActivityType.coreTraining]: 'strength',
};

export const sportOf = activityType => SPORTS[activityType] ?? 'other';
