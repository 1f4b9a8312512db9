import { gpxText, steadyPoints, tcxText } from '../../../test/support/activityFiles.js';
import { readActivityFile } from '../index.js';

const read = (content, options) => readActivityFile(Buffer.from(content), 'track', options);

const declaring = (encoding, text) => text.replace('UTF-8', encoding);
const withAccents = text => text.replace('Trail Watch', 'Élan Läufer');

const SAVED_OTHERWISE = [
  ['Windows line ends', text => text.replaceAll('\n', '\r\n')],
  ['old Mac line ends', text => text.replaceAll('\n', '\r')],
  ['a byte-order mark', text => `\uFEFF${text}`],
  ['UTF-16', text => Buffer.from(`\uFEFF${text}`, 'utf16le')],
  ['unmarked UTF-16', text => Buffer.from(declaring('UTF-16BE', text), 'utf16le').swap16()],
  ['Latin-1', text => Buffer.from(declaring('ISO-8859-1', text), 'latin1')],
  ['UTF-8 that calls itself UTF-16', text => declaring('utf-16', text)],
  ['spaces before the declaration', text => `     ${text}`],
  ['other namespace prefixes', text => text.replace(/<(\/?)(tp:)?(?=\w)/g, '<$1ns7:')],
  ['single quotes', text => text.replaceAll('"', "'")],
  ['values on lines of their own', text => text.replace(/>(\w[^<]*)</g, '>\n  $1\n<')],
  ['decimal commas', text => text.replace(/(\d)\.(\d)/g, '$1,$2')],
  ['times without a zone', text => text.replaceAll('.000Z', '')],
];

describe.each([
  ['GPX', withAccents(gpxText())],
  ['TCX', withAccents(tcxText())],
])('a %s run', (_, text) => {
  test('has totals and best efforts, and no position', async () => {
    const legs = await read(text);
    expect(legs).toMatchObject([
      {
        sport: 'run',
        device: 'Élan Läufer',
        startAt: '2027-01-05T07:00:00.000Z',
        durationS: 1800,
        distanceM: 5400,
        elevationM: expect.closeTo(54, -1),
        avgHr: 150,
        avgPowerW: null,
        bests: { fastest5k: 1667 },
      },
    ]);
    expect(JSON.stringify(legs)).not.toMatch(/51\.4|latitude|longitude/);
  });

  test.each(SAVED_OTHERWISE)('reads the same with %s', async (_how, save) => {
    expect(await read(save(text))).toEqual(await read(text));
  });

  test('is refused when it is not in the encoding that it declares', async () => {
    await expect(read(Buffer.from(text, 'latin1'))).rejects.toThrow('fileEncoding');
  });

  test('is refused when cut short', async () => {
    await expect(read(text.slice(0, text.length / 2))).rejects.toThrow('fileDamaged');
  });
});

test('a stop is left out of the time in motion', async () => {
  const points = steadyPoints().map((point, index) =>
    index > 100 ? { ...point, at: new Date(point.at.getTime() + 600_000) } : point,
  );
  expect(await read(gpxText({ points }))).toMatchObject([{ durationS: 1795, elapsedS: 2400 }]);
});

test('an altimeter’s wobble is not climbing, and a lost fix is not distance', async () => {
  const points = steadyPoints().map((point, index) => ({ ...point, altitudeM: index % 2 ? 7 : 5 }));
  points[50].latitude = 0;
  expect(await read(gpxText({ points }))).toMatchObject([{ elevationM: 0, distanceM: 5400 }]);
});

test('a file that names no sport takes the one given, and no other file does', async () => {
  for (const unnamed of [gpxText({ type: '' }), tcxText({ sport: 'Other' })]) {
    expect(await read(unnamed)).toMatchObject([{ sport: null }]);
    expect(await read(unnamed, { sport: 'bike' })).toMatchObject([
      { sport: 'bike', avgPowerW: 200 },
    ]);
  }
  expect(await read(gpxText(), { sport: 'bike' })).toMatchObject([{ sport: 'run' }]);
});

test.each([
  ['trail_running', 'run'],
  ['VirtualRide', 'bike'],
  ['EBikeRide', 'other'],
  ['open_water_swimming', 'swim'],
  ['hiking', 'other'],
  ['9', 'run'],
])('the type %s is %s', async (type, sport) => {
  expect(await read(gpxText({ type }))).toMatchObject([{ sport }]);
});

test('the day is the one where the track lies, wherever the phone is now', async () => {
  const hawaii = steadyPoints({ startAt: '2027-01-06T03:00:00Z', longitude: -156 });
  expect(await read(gpxText({ points: hawaii }))).toMatchObject([{ localDate: '2027-01-05' }]);
  expect(await read(gpxText().replaceAll('.000Z', '+09:00'))).toMatchObject([
    { startAt: '2027-01-04T22:00:00.000Z', localDate: '2027-01-05' },
  ]);
});

test('a name stays text, on one line and of a length that can be stored', async () => {
  const nameOf = async name => (await read(gpxText({ name })))[0].name;
  expect(await nameOf('Tür &amp;\n\0<![CDATA[<b>Tor</b>]]> 🏃')).toBe('Tür & <b>Tor</b> 🏃');
  expect(await nameOf('🏃'.repeat(20000))).toBe('🏃'.repeat(100));
});

test('a route, which has no times, holds no activity', async () => {
  const route = gpxText().replace(/<time>.*?<\/time>/g, '');
  await expect(read(route)).rejects.toThrow('fileWithoutActivity');
});
