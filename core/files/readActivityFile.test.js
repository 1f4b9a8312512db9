import { attemptAsync, inRange, range } from 'es-toolkit';
import fc from 'fast-check';
import { gzipSync, zipSync } from 'fflate';
import { FitEncoder } from 'fit-file-parser/encoder';
import { fitBytes, gpxText, steadyPoints, tcxText } from '../../test/support/activityFiles.js';
import { Refusal, recordSchemas } from '../model/index.js';
import { fileRecords, readActivityFile } from './index.js';

const HUGE = new Uint8Array(25 * 2 ** 20 + 1);
const FIT = new Uint8Array(fitBytes({ legs: [{ points: steadyPoints() }] }));
const GPX = new Uint8Array(Buffer.from(gpxText()));

test.each([
  ['empty.fit', '', 'fileEmpty'],
  ['notes.gpx', 'Ran a bit today.', 'fileUnknown'],
  ['page.tcx', '<html><body>Please sign in</body></html>', 'fileUnknown'],
  ['photo.gpx', [0xff, 0xd8, 0xff, 0xe0], 'fileUnknown'],
  ['cut.gpx.gz', gzipSync(GPX).slice(0, 900), 'fileDamaged'],
  ['swelling.gz', gzipSync(HUGE), 'fileTooLarge'],
  ['swelling.zip', zipSync({ 'a.fit': HUGE }), 'fileTooLarge'],
  ['deep.gpx', `<gpx>${'<a>'.repeat(100_000)}`, 'fileDamaged'],
  ['huge.fit', HUGE, 'fileTooLarge'],
])('%s is refused', async (name, content, code) => {
  await expect(readActivityFile(Buffer.from(content), name)).rejects.toThrow(code);
});

test.each([
  ['a.fit.gz', gzipSync(FIT), FIT],
  ['a.gpx.gz', gzipSync(GPX), GPX],
  ['garmin.zip', zipSync({ '1_ACTIVITY.fit': FIT }), FIT],
  ['finder.zip', zipSync({ runs: { 'a.gpx': GPX }, __MACOSX: { '._a.gpx': FIT } }), GPX],
])('%s reads as the file inside it', async (name, archive, inside) => {
  expect(await readActivityFile(archive, name)).toEqual(await readActivityFile(inside, 'a'));
});

describe('a mangled file is refused, or gives records that can be stored', () => {
  const points = steadyPoints({ durationS: 30 });
  const fit = fitBytes({
    legs: [
      { sport: 'swimming', poolM: 25, points },
      { points, lapStarts: [0, 3] },
    ],
    clockAheadS: 3600,
  });
  const fuzz = (inputs, check) =>
    fc.assert(fc.asyncProperty(inputs, check), { seed: 5, numRuns: 1500 });
  const edits = (length, replacement) =>
    fc.array(fc.tuple(fc.noBias(fc.nat(length - 1)), replacement), { minLength: 1, maxLength: 4 });

  async function expectRefusedOrSound(bytes) {
    const [error, legs] = await attemptAsync(() => readActivityFile(bytes, 'a', { sport: 'run' }));
    if (error && !(error instanceof Refusal)) throw error;
    for (const { source, detail, curve } of (legs ?? []).map(leg => fileRecords(leg))) {
      expect(recordSchemas.source.parse(source).durationS).toBeGreaterThan(0);
      recordSchemas.sourceDetail.parse(detail);
      recordSchemas.sourceCurve.optional().parse(curve);
    }
  }

  test('FIT with a changed byte is refused, unless only its stated size changed', async () => {
    for (const at of range(fit.length).filter(index => !inRange(index, 4, 8))) {
      const changed = fit.map((byte, index) => (index === at ? byte + 1 : byte));
      await expect(readActivityFile(changed, 'a.fit')).rejects.toThrow(Refusal);
    }
  });

  test('FIT cut anywhere', async () => {
    for (const at of range(fit.length)) await expectRefusedOrSound(fit.slice(0, at));
  });

  test('FIT with nonsense under a right checksum', () =>
    fuzz(edits(fit.length, fc.nat(255)), changes => {
      const bytes = Buffer.from(fit);
      changes.forEach(([at, byte]) => bytes.writeUInt8(byte, at));
      bytes.writeUInt16LE(FitEncoder.calculateCRC(bytes.subarray(0, -2)), bytes.length - 2);
      return expectRefusedOrSound(bytes);
    }));

  test.each([
    ['gzip', gzipSync(fit, { mtime: 0 })],
    ['zip', zipSync({ 'a.fit': new Uint8Array(fit) }, { mtime: '2027-01-05T12:00' })],
  ])('%s with changed bytes', (_, archive) =>
    fuzz(edits(archive.length, fc.nat(255)), changes =>
      expectRefusedOrSound(Object.assign(archive.slice(), Object.fromEntries(changes))),
    ),
  );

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
