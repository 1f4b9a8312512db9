import { ExerciseSegmentType, ExerciseType } from 'react-native-health-connect';

const NAME_PATTERNS = {
  swim: /^SWIMMING/,
  bike: /^BIKING/,
  run: /^RUNNING/,
  strength: /^(STRENGTH_TRAINING|WEIGHTLIFTING|CALISTHENICS)$/,
};

// Sessions and segments name their types alike, but number them differently.
const sportsByNumber = types =>
  new Map(
    Object.entries(types).map(([name, number]) => [
      number,
      Object.keys(NAME_PATTERNS).find(sport => NAME_PATTERNS[sport].test(name)),
    ]),
  );

const SESSION_TYPES = sportsByNumber(ExerciseType);
const SEGMENT_TYPES = sportsByNumber(ExerciseSegmentType);

function legsOf(segments) {
  const legs = [];
  for (const { segmentType, startTime, endTime } of segments) {
    const sport = SEGMENT_TYPES.get(segmentType);
    if (!sport) continue;
    if (legs.at(-1)?.sport === sport) legs.at(-1).endTime = endTime;
    else legs.push({ leg: legs.length, sport, startTime, endTime });
  }
  return legs;
}

/** A session whole or, where it names no sport and its segments name several, its legs. */
export function partsOf({ exerciseType, segments, startTime, endTime }) {
  const sport = SESSION_TYPES.get(exerciseType);
  const legs = sport ? [] : legsOf(segments);
  return legs.length > 1 ? legs : [{ sport: sport ?? 'other', startTime, endTime }];
}
