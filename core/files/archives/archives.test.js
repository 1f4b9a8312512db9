import { attemptAsync, noop, range } from 'es-toolkit';
import { Zip, ZipDeflate, ZipPassThrough, gzipSync, zipSync } from 'fflate';
import { fitBytes, steadyPoints, tcxText } from '../../../test/support/activityFiles.js';
import { forEachFile, readActivityFile } from '../index.js';

const bytesOf = content => new Uint8Array(Buffer.from(content));
const runOn = day =>
  bytesOf(fitBytes({ legs: [{ points: steadyPoints({ startAt: `2026-05-0${day}T07:00Z` }) }] }));
const picked = (bytes, size = bytes.length) => ({
  name: 'export.zip',
  size,
  read: async (...span) => bytes.slice(...span),
});

/** As a server writes a zip that it streams: each entry's sizes follow it. */
function streamedZip(files, Entry) {
  const chunks = [];
  const zip = new Zip((_, chunk) => chunks.push(chunk));
  for (const [name, bytes] of Object.entries(files)) {
    const entry = new Entry(name);
    zip.add(entry);
    entry.push(bytes, true);
  }
  zip.end();
  return bytesOf(Buffer.concat(chunks));
}

async function contentsOf(file) {
  const contents = {};
  const visit = async ({ name, read }) => (contents[name] = await read().catch(({ code }) => code));
  await forEachFile(file, visit, noop);
  return contents;
}

describe.each([
  ['whole', zipSync],
  ['as a stream', files => streamedZip(files, ZipDeflate)],
  ['as a stream, unpacked', files => streamedZip(files, ZipPassThrough)],
])('a zip written %s', (_, zip) => {
  test('gives the activities of a Strava or a Garmin export', async () => {
    const archive = zip({
      'activities.csv': bytesOf('Activity ID'),
      'activities/1.fit.gz': gzipSync(runOn(1)),
      'Uploaded/Part1.zip': zip({
        '2.fit': runOn(2),
        'sleep.fit': bytesOf(fitBytes({ fileType: 32 })),
        '3.FIT': runOn(3),
      }),
      'media/a.jpg': runOn(9),
      '4.fit': runOn(4),
    });
    const legs = await readActivityFile(archive, 'export.zip');
    expect(legs.map(leg => leg.localDate)).toEqual(range(1, 5).map(day => `2026-05-0${day}`));
  });

  test('goes on after a zip in it that is cut short or nested too deep', async () => {
    const inner = zip({ '1.fit': runOn(1) });
    const archive = zip({
      'cut.zip': inner.slice(0, 20),
      'a.zip': zip({ 'deep.zip': inner }),
      '2.fit': runOn(2),
    });
    expect(await contentsOf(picked(archive))).toEqual({
      'cut.zip': 'fileDamaged',
      'deep.zip': 'filePacked',
      '2.fit': runOn(2),
    });
  });
});

test('a large zip is never read whole, and one of 4 GB not at all', async () => {
  const file = picked(
    zipSync({ 'film.mp4': new Uint8Array(30e6), '1.fit': runOn(1) }, { level: 0 }),
  );
  const sizes = [];
  const read = (start, end) => sizes.push(end - start) && file.read(start, end);
  expect(await contentsOf({ ...file, read })).toEqual({ '1.fit': runOn(1) });
  expect(Math.max(...sizes)).toBeLessThan(1e6);
  await expect(contentsOf({ name: 'a.zip', size: 2 ** 32 })).rejects.toThrow('archiveTooLarge');
});

test('a long file passes its checksum', async () => {
  const tcx = bytesOf(tcxText({ points: steadyPoints({ durationS: 7200, stepS: 1 }) }));
  expect(await readActivityFile(gzipSync(tcx), 'a.gz')).toMatchObject([{ durationS: 7200 }]);
});

test.each([
  ['gzip', bytes => gzipSync(bytes, { mtime: 0 })],
  ['zip', bytes => zipSync({ 'a.tcx': bytes }, { mtime: '2027-01-05T12:00' })],
])(
  'a %s with one bit flipped is refused as damaged, and never gives other figures',
  async (_, pack) => {
    const archive = pack(bytesOf(tcxText({ points: steadyPoints({ durationS: 100 }) })));
    const sound = await readActivityFile(archive, 'a');
    for (const at of range(40, archive.length)) {
      // eslint-disable-next-line no-bitwise
      const flipped = archive.map((byte, index) => (index === at ? byte ^ (1 << (at % 8)) : byte));
      const [error, legs] = await attemptAsync(() => readActivityFile(flipped, 'a'));
      expect(error?.code ?? legs).toEqual(error ? 'fileDamaged' : sound);
    }
  },
);
