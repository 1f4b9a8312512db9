import { sportNamed } from '../sportNames.js';
import { numberOf, pointReader } from './values.js';

const readPoint = pointReader({
  ele: 'altitudeM',
  hr: 'hr',
  heartrate: 'hr',
  power: 'powerW',
  powerinwatts: 'powerW',
});

/** Collects a GPX file's tracks from its elements. Routes and waypoints record nothing. */
export function gpxCollector({ creator }) {
  const tracks = [];
  let track;
  let point;
  return {
    tracks,
    open(element, { lat, lon }) {
      if (element === 'trk') track = { device: creator, totals: {}, points: [] };
      if (element === 'trkpt') point = { latitude: numberOf(lat), longitude: numberOf(lon) };
    },
    close(element, text, parent) {
      if (element === 'trkpt' && point) {
        track?.points.push(point);
        point = undefined;
      } else if (point) readPoint(point, element, text);
      else if (element === 'trkseg' && track?.points.length) track.points.at(-1).endsSegment = true;
      else if (element === 'trk') tracks.push(track);
      else if (parent === 'trk' && element === 'name') track.name = text;
      else if (parent === 'trk' && element === 'type') {
        Object.assign(track, { sport: sportNamed(text), virtual: /virtual/i.test(text) });
      }
    },
  };
}
