import { attemptAsync } from 'es-toolkit';
import fc from 'fast-check';
import { FitEncoder } from 'fit-file-parser/encoder';
import { fitBytes, gpxText, steadyPoints, tcxText } from '../../test/support/activityFiles.js';
import { Refusal, recordSchemas } from '../model/index.js';
import { fileRecords, readActivityFile } from './index.js';

test.each([
  ['empty.fit', '', 'fileEmpty'],
  ['notes.gpx', 'Ran a bit today.', 'fileUnknown'],
  ['page.tcx', '<html><body>Please sign in</body></html>', 'fileUnknown'],
  ['export.zip', 'PK\x03\x04', 'filePacked'],
  ['deep.gpx', `<gpx>${'<a>'.repeat(100_000)}`, 'fileDamaged'],
  ['huge.fit', new Uint8Array(25 * 2 ** 20 + 1), 'fileTooLarge'],
])('%s is refused', async (name, content, code) => {
  await expect(readActivityFile(Buffer.from(content), name)).rejects.toThrow(code);
});

describe('a mangled file is refused, or gives records that can be stored', () => {
  const points = steadyPoints({ durationS: 30 });
  const fit = fitBytes({
    legs: [{ sport: 'swimming', poolM: 25, points }, { points }],
    clockAheadS: 3600,
  });
  const fuzz = (inputs, check) =>
    fc.assert(fc.asyncProperty(inputs, check), { seed: 5, numRuns: 1500 });
  const edits = (length, replacement) =>
    fc.array(fc.tuple(fc.noBias(fc.nat(length - 1)), replacement), { minLength: 1, maxLength: 4 });

  async function expectRefusedOrSound(bytes) {
    const [error, legs] = await attemptAsync(() => readActivityFile(bytes, 'a', { sport: 'run' }));
    if (error && !(error instanceof Refusal)) throw error;
    for (const { source, detail, curve } of (legs ?? []).map(fileRecords)) {
      expect(recordSchemas.source.parse(source).durationS).toBeGreaterThan(0);
      recordSchemas.sourceDetail.parse(detail);
      recordSchemas.sourceCurve.optional().parse(curve);
    }
  }

  test('FIT with a changed byte or a missing end is always refused', async () => {
    for (let at = 0; at < fit.length; at++) {
      const changed = fit.map((byte, index) => (index === at ? byte + 1 : byte));
      await expect(readActivityFile(changed, 'a.fit')).rejects.toThrow(Refusal);
      await expect(readActivityFile(fit.slice(0, at), 'a.fit')).rejects.toThrow(Refusal);
    }
  });

  test('FIT with nonsense under a right checksum', () =>
    fuzz(edits(fit.length, fc.nat(255)), changes => {
      const bytes = Buffer.from(fit);
      changes.forEach(([at, byte]) => bytes.writeUInt8(byte, at));
      bytes.writeUInt16LE(FitEncoder.calculateCRC(bytes.subarray(0, -2)), bytes.length - 2);
      return expectRefusedOrSound(bytes);
    }));

  test.each([
    ['GPX', gpxText({ points })],
    ['TCX', tcxText({ points })],
  ])('%s with tags and values swapped', (_, text) => {
    const tokens = text.split(/(<[^>]+>)/).filter(token => token.trim());
    const odd = [
      '',
      '<',
      '-5',
      '1e308',
      'NaN',
      '&#0;',
      '<constructor/>',
      '9999-12-31T23:59:59+99:99',
    ];
    const replacement = fc.oneof(fc.constantFrom(...odd), fc.constantFrom(...new Set(tokens)));
    return fuzz(edits(tokens.length, replacement), changes => {
      const mangled = Object.assign([...tokens], Object.fromEntries(changes));
      return expectRefusedOrSound(Buffer.from(mangled.join('')));
    });
  });
});
