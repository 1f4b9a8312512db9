import { FitBaseType, FitEncoder } from 'fit-file-parser/encoder';
import { oneLine, piecesWithin } from './text.js';

// Each field's number and type in the FIT profile.
const MESSAGES = {
  fileId: {
    number: 0,
    fields: {
      type: [0, 'Enum'],
      manufacturer: [1, 'Uint16'],
      product: [2, 'Uint16'],
      serialNumber: [3, 'Uint32z'],
      timeCreated: [4, 'Uint32'],
    },
  },
  workout: {
    number: 26,
    fields: {
      sport: [4, 'Enum'],
      stepCount: [6, 'Uint16'],
      name: [8, 'String'],
      subSport: [11, 'Enum'],
      poolLengthCm: [14, 'Uint16'],
      poolInYards: [15, 'Enum'],
    },
  },
  step: {
    number: 27,
    fields: {
      index: [254, 'Uint16'],
      name: [0, 'String'],
      durationType: [1, 'Enum'],
      durationValue: [2, 'Uint32'],
      targetType: [3, 'Enum'],
      targetValue: [4, 'Uint32'],
      targetLow: [5, 'Uint32'],
      targetHigh: [6, 'Uint32'],
      intensity: [7, 'Enum'],
      notes: [8, 'String'],
    },
  },
};
const BYTES = { Enum: 1, Uint16: 2, Uint32: 4, Uint32z: 4 };
const LONGEST_TEXT_BYTES = 254;

// A watch's font has no subscripts or special spaces.
const encodeText = text =>
  FitEncoder.string(piecesWithin(LONGEST_TEXT_BYTES, oneLine(text.normalize('NFKC')))[0]);

export function writeMessage(encoder, name, values) {
  const message = MESSAGES[name];
  const fields = Object.entries(values).map(([key, value]) => {
    const [number, type] = message.fields[key];
    const encoded = type === 'String' ? encodeText(value) : Math.round(value);
    return {
      number,
      baseType: FitBaseType[type],
      size: BYTES[type] ?? encoded.length,
      value: encoded,
    };
  });
  encoder.writeMessage(message.number, fields);
}
