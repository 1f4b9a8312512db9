// Reads what Tercet exports, as a watch, Zwift and a calendar would.
import { XMLParser } from 'fast-xml-parser';
import FitParser from 'fit-file-parser';
import ICAL from 'ical.js';

const TARGET_UNITS = {
  speed: value => value / 1000,
  heart_rate: value => value - 100,
  power: value => value - 1000,
};

const spellOf = step => ({
  name: step.wkt_step_name,
  intensity: step.intensity,
  ...(step.duration_type === 'time'
    ? { durationS: step.duration_value / 1000 }
    : { distanceM: step.duration_value / 100 }),
  ...(step.target_type !== 'open' && {
    [step.target_type]: [step.custom_target_value_low, step.custom_target_value_high].map(
      TARGET_UNITS[step.target_type],
    ),
  }),
});

/** A FIT workout's messages, and as `played` its steps in the order that a watch runs them. */
export async function readFitWorkout(bytes) {
  const { messages } = await new FitParser({ force: false }).parseAsync(bytes);
  const steps = messages.workout_step;
  const played = steps.flatMap((step, index) => {
    if (step.duration_type !== 'repeat_until_steps_cmplt') return [step];
    return Array(step.target_value - 1)
      .fill(steps.slice(step.duration_value, index))
      .flat();
  });
  return {
    fileId: messages.file_id[0],
    workout: messages.workout[0],
    steps,
    played: played.map(spellOf),
  };
}

const PLAYS = {
  SteadyState: ({ Duration, Power }) => [{ durationS: Duration, share: Power }],
  FreeRide: ({ Duration }) => [{ durationS: Duration }],
  IntervalsT: ({ Repeat, OnDuration, OnPower, OffDuration, OffPower }) =>
    Array(Repeat)
      .fill([
        { durationS: OnDuration, share: OnPower },
        { durationS: OffDuration, share: OffPower },
      ])
      .flat(),
};

export function readZwiftWorkout(bytes) {
  const options = {
    preserveOrder: true,
    ignoreAttributes: false,
    attributeNamePrefix: '',
    parseAttributeValue: true,
  };
  const [root] = new XMLParser(options).parse(bytes.toString(), true);
  const file = Object.assign({}, ...root.workout_file);
  return {
    tags: Object.keys(file),
    name: file.name[0]['#text'],
    played: file.workout.flatMap(({ ':@': attributes, ...step }) =>
      PLAYS[Object.keys(step)[0]](attributes),
    ),
  };
}

export const readCalendar = bytes =>
  new ICAL.Component(ICAL.parse(bytes.toString())).getAllSubcomponents('vevent').map(component => {
    const { uid, sequence, summary, description, startDate, duration } = new ICAL.Event(component);
    return {
      uid,
      sequence,
      summary,
      description,
      status: component.getFirstPropertyValue('status'),
      date: startDate.toString(),
      lasts: duration.toString(),
    };
  });
