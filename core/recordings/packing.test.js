import fc from 'fast-check';
import { pack, unpack } from './packing.js';

test('figures and gaps come back as they were packed, whatever their size', () => {
  const fifths = fc.option(fc.oneof(fc.nat(40), fc.integer({ min: -1e8, max: 1e8 })));
  const property = fc.property(fc.array(fifths), figures => {
    const altitudeM = [12, ...figures.map(figure => figure && figure / 5)];
    expect(unpack(pack({ altitudeM }))).toEqual({ altitudeM });
  });
  fc.assert(property, { seed: 3, numRuns: 500 });
});
