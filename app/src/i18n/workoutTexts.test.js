import { uniq } from 'es-toolkit';
import { WORKOUTS } from '../../../core/workouts/library/index.js';
import { sampleWorkouts } from '../../../test/support/sampleWorkouts.js';
import texts from './en/workouts.js';

const labelsOf = workout => [
  workout.frameLabel,
  workout.drill?.label,
  ...workout.steps.flat().map(effort => effort.label),
  ...Object.values(workout.legs).flatMap(labelsOf),
];

test('the texts describe exactly the workouts of the library', () => {
  const described = Object.keys(texts.workouts).filter(title => !title.startsWith('tuneUp'));
  expect(described.sort()).toEqual(Object.keys(WORKOUTS).sort());
});

test('every drill and exercise has a name', () => {
  const built = sampleWorkouts().flatMap(({ blocks }) => blocks.map(block => block.label));
  const labels = uniq([...Object.values(WORKOUTS).flatMap(labelsOf), ...built]).filter(Boolean);
  expect(Object.keys(texts.blockLabels).sort()).toEqual(labels.sort());
});
