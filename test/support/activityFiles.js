// Invented recordings, written as devices write them.
import { crc32 } from 'node:zlib';
import { FitBaseType, FitEncoder } from 'fit-file-parser/encoder';
import { getFitSportId, getFitSubSportId } from 'fit-file-parser/profile';

const METRES_PER_DEGREE = 111_194.93;

/** Points due north from Greenwich at a steady speed, climbing a metre in every hundred. */
export const steadyPoints = ({
  startAt = '2027-01-05T07:00:00Z',
  durationS = 1800,
  stepS = 5,
  speedMps = 3,
  ...readings
} = {}) =>
  Array.from({ length: Math.floor(durationS / stepS) + 1 }, (_, index) => {
    const distanceM = index * stepS * speedMps;
    return {
      at: new Date(Date.parse(startAt) + index * stepS * 1000),
      latitude: 51.48 + distanceM / METRES_PER_DEGREE,
      longitude: 0,
      altitudeM: distanceM / 100,
      distanceM,
      hr: 150,
      powerW: 200,
      ...readings,
    };
  });

const spanS = points => (points.at(-1).at - points[0].at) / 1000;

const gpxPoint = point => `
<trkpt lat="${point.latitude.toFixed(7)}" lon="${point.longitude}">
  <ele>${point.altitudeM.toFixed(1)}</ele><time>${point.at.toISOString()}</time>
  <extensions><power>${point.powerW}</power><tp:TrackPointExtension><tp:hr>${point.hr}</tp:hr></tp:TrackPointExtension></extensions>
</trkpt>${point.endsSegment ? '</trkseg><trkseg>' : ''}`;

export const gpxText = ({ type = 'running', name = 'Riverside', points = steadyPoints() } = {}) =>
  `<?xml version="1.0" encoding="UTF-8"?>
<gpx creator="Trail Watch" xmlns="http://www.topografix.com/GPX/1/1" xmlns:tp="urn:points">
<trk><name>${name}</name><type>${type}</type><trkseg>${points.map(gpxPoint).join('')}
</trkseg></trk>
</gpx>
`;

const tcxPoint = point => `
<Trackpoint><Time>${point.at.toISOString()}</Time><AltitudeMeters>${point.altitudeM}</AltitudeMeters>
  <DistanceMeters>${point.distanceM.toFixed(1)}</DistanceMeters><HeartRateBpm><Value>${point.hr}</Value></HeartRateBpm>
  <Extensions><tp:TPX><tp:Watts>${point.powerW}</tp:Watts></tp:TPX></Extensions>
</Trackpoint>`;

export const tcxText = ({ sport = 'Running', points = steadyPoints() } = {}) =>
  `<?xml version="1.0" encoding="UTF-8"?>
<TrainingCenterDatabase xmlns:tp="urn:points"><Activities><Activity Sport="${sport}">
<Lap StartTime="${points[0].at.toISOString()}"><TotalTimeSeconds>${spanS(points)}</TotalTimeSeconds>
<DistanceMeters>${points.at(-1).distanceM}</DistanceMeters><Calories>400</Calories>
<Track>${points.map(tcxPoint).join('')}
</Track></Lap><Creator><Name>Trail Watch</Name></Creator>
</Activity></Activities></TrainingCenterDatabase>
`;

const BASE_TYPES = { 0: 'Enum', 1: 'Uint8', 2: 'Uint16', 4: 'Uint32' };
const { toFitTimestamp: fitTime } = FitEncoder;

// Each field is [its number in the FIT profile, its bytes (0 for an enum), its value].
function writeFit(encoder, message, fields) {
  const given = fields.filter(([, , value]) => Number.isFinite(value));
  const encoded = given.map(([number, bytes, value]) => ({
    number,
    size: bytes || 1,
    baseType: FitBaseType[BASE_TYPES[bytes]],
    value: Math.round(value),
  }));
  encoder.writeMessage(message, encoded, message % 16);
}

const summaryFields = (
  points,
  { elapsedS = spanS(points), timerS = spanS(points), totalM } = {},
) => [
  [2, 4, fitTime(points[0].at)],
  [7, 4, elapsedS * 1000],
  [8, 4, timerS * 1000],
  [9, 4, (totalM ?? points.at(-1).distanceM - points[0].distanceM) * 100],
];

/** `lapStarts` are the indexes of the points at which a lap begins. */
function writeLeg(encoder, { sport = 'running', subSport, points = steadyPoints(), ...leg }) {
  writeFit(encoder, 12, [[0, 0, getFitSportId(sport)]]);
  points.forEach(({ at, distanceM, hr, powerW }, index) => {
    const next = points[index + 1];
    const sample = [[253, 4, fitTime(at)], [3, 1, hr], [7, 2, powerW]]; // prettier-ignore
    writeFit(encoder, 20, leg.poolM ? sample : [...sample, [5, 4, distanceM * 100]]);
    if (!leg.poolM || !next) return;
    writeFit(encoder, 101, [
      [2, 4, fitTime(at)],
      [3, 4, next.at - at],
      [12, 0, Number(next.distanceM > distanceM)],
    ]);
  });
  leg.lapStarts?.forEach((first, lap) => {
    const last = leg.lapStarts[lap + 1] ?? points.length;
    writeFit(encoder, 19, summaryFields(points.slice(first, last + 1)));
  });
  if (leg.hasSummary === false) return;
  writeFit(encoder, 18, [
    ...summaryFields(points, leg),
    [5, 0, getFitSportId(sport)],
    [6, 0, getFitSubSportId(subSport)],
    [11, 2, 400],
    [44, 2, leg.poolM * 100],
  ]);
}

/** In a pool (`poolM`), each point is a turn at the wall. `fileType` 4 is an activity. */
export function fitBytes({ legs = [{}], fileType = 4, clockAheadS } = {}) {
  const encoder = new FitEncoder();
  writeFit(encoder, 0, [[0, 0, fileType], [1, 2, 1], [2, 2, 3113]]); // prettier-ignore
  legs.forEach(leg => writeLeg(encoder, leg));
  const end = fitTime((legs.at(-1).points ?? steadyPoints()).at(-1).at);
  writeFit(encoder, 34, [[253, 4, end], [5, 4, end + clockAheadS]]); // prettier-ignore
  return encoder.close();
}

const packed = (Words, ...values) => Buffer.from(Words.from(values).buffer);

/** A zip without compression. `files` holds each file's text or bytes under its name. */
export function zipOf(files) {
  const [entries, listing] = [[], []];
  let reached = 0;
  for (const [name, bytes] of Object.entries(files).map(file =>
    file.map(each => Buffer.from(each)),
  )) {
    const facts = [
      packed(Uint16Array, 20, 0, 0, 0, 33),
      packed(Uint32Array, crc32(bytes), bytes.length, bytes.length, name.length),
    ];
    const place = [packed(Uint16Array, 0, 0, 0), packed(Uint32Array, 0, reached)];
    listing.push(Buffer.from('PK\x01\x02\x14\0'), ...facts, ...place, name);
    entries.push(Buffer.concat([Buffer.from('PK\x03\x04'), ...facts, name, bytes]));
    reached += entries.at(-1).length;
  }
  const directory = Buffer.concat(listing);
  const counts = packed(Uint16Array, 0, 0, entries.length, entries.length);
  const end = [Buffer.from('PK\x05\x06'), counts, packed(Uint32Array, directory.length, reached)];
  return Buffer.concat([...entries, directory, ...end, Buffer.alloc(2)]);
}
