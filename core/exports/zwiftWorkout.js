import { round } from 'es-toolkit';
import { XMLBuilder } from 'fast-xml-parser';
import { sportTarget } from '../zones/targets.js';
import { oneLine } from './text.js';

const element = (tag, attributes, children = []) => ({ [tag]: children, ':@': attributes });
const textElement = (tag, text) => element(tag, {}, [{ '#text': oneLine(text) }]);

// A trainer holds one power, so each range becomes its middle.
function shareOfFtp(block, context) {
  const { low, high } = sportTarget(block, 'bike', context);
  return round((low + high) / 2 / context.zones.power.anchor, 3);
}

function elementOfBlock(block, context) {
  const { name, repeat, durationS, recovery, allOut } = block;
  const caption = [element('textevent', { timeoffset: 0, message: name })];
  const easy = shareOfFtp({ zone: 'Z1' }, context);
  if (allOut) {
    // In a free ride the trainer doesn't hold the power, as it must not in a test.
    const effort = element('FreeRide', { Duration: durationS, FlatRoad: 1 }, caption);
    const rest = recovery
      ? [element('SteadyState', { Duration: recovery.durationS, Power: easy })]
      : [];
    return Array.from({ length: repeat }, () => [effort, ...rest]).flat();
  }
  const power = shareOfFtp(block, context);
  if (!recovery)
    return element('SteadyState', { Duration: repeat * durationS, Power: power }, caption);
  return element(
    'IntervalsT',
    {
      Repeat: repeat,
      OnDuration: durationS,
      OffDuration: recovery.durationS,
      OnPower: power,
      OffPower: easy,
    },
    caption,
  );
}

/** A ride as the text of a `.zwo` file. Each block also carries the `name` that Zwift shows. */
export function writeZwiftWorkout({ name, description, blocks }, context) {
  const builder = new XMLBuilder({
    preserveOrder: true,
    ignoreAttributes: false,
    attributeNamePrefix: '',
    format: true,
  });
  const file = element('workout_file', {}, [
    textElement('author', 'Tercet'),
    textElement('name', name),
    textElement('description', description),
    textElement('sportType', 'bike'),
    element('tags', {}),
    element(
      'workout',
      {},
      blocks.flatMap(block => elementOfBlock(block, context)),
    ),
  ]);
  return `${builder.build([file]).trim()}\n`;
}
