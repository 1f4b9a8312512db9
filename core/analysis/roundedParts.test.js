import { sum } from 'es-toolkit';
import fc from 'fast-check';
import { roundedParts } from './roundedParts.js';

test('parts in whole minutes add up to the total shown, and nothing stays nothing', () =>
  fc.assert(
    fc.property(fc.array(fc.nat(40_000), { maxLength: 5 }), parts => {
      const rounded = roundedParts(parts, 60);
      expect(sum(rounded)).toBe(60 * Math.round(sum(parts) / 60));
      parts.forEach((part, at) => expect(Math.abs(rounded[at] - part)).toBeLessThan(part ? 90 : 1));
    }),
    { seed: 14 },
  ));
