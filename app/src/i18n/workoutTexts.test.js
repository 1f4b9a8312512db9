import { uniq } from 'es-toolkit';
import { WORKOUTS } from '../../../core/workouts/library/index.js';
import { sampleWorkouts } from '../../../test/support/sampleWorkouts.js';
import { bike } from '../components/workout/drawings/bike.js';
import { run } from '../components/workout/drawings/run.js';
import { strength } from '../components/workout/drawings/strength.js';
import { swim } from '../components/workout/drawings/swim.js';
import { resources } from './createI18n.js';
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

test('every drill has an explanation and a drawing', () => {
  const drills = Object.keys(texts.blockLabels).sort();
  expect(Object.keys(resources.en.translation.drills).sort()).toEqual(drills);
  expect(Object.keys({ ...swim, ...bike, ...run, ...strength }).sort()).toEqual(drills);
});

test.each(Object.keys(resources))('each explanation is two sentences in %s', language => {
  const { drills, terms, glossary } = resources[language].translation;
  const all = [
    ...Object.values({ ...drills, ...glossary.zones }),
    ...Object.values(terms).map(({ text }) => text),
  ];
  expect(all.filter(text => text.match(/\.( |$)/g).length !== 2)).toEqual([]);
});

test('no purpose leans on a word of the trade', () => {
  const jargon = /aerobic|threshold|CSS|FTP|VO₂|cadence|tempo|fibres|sighting/i;
  expect(Object.values(texts.workouts).filter(({ purpose }) => jargon.test(purpose))).toEqual([]);
});
