import { MINUTE_S } from '@tercet/core';
import { mean, windowed } from 'es-toolkit';
import { isPaced, velocityAxis } from '../../../../components/charts/index.js';

const STANDSTILL_MPS = 0.3;
// Under this, a profile shows the weather and not the ground.
const FLAT_M = 10;

/** How each channel is drawn and read out, the one that guides the sport first. */
function looksOf(sport, speedsMps, { t, format, colors }) {
  const plain = { yOf: Number, formatY: format.number };
  const stopped = { value: t('recording.stopped'), text: t('recording.stopped') };
  return [
    {
      channel: 'powerW',
      name: 'power',
      color: colors.sport.brick,
      figureOf: format.power,
      axis: { ...plain, fromZero: true },
    },
    {
      channel: 'speedMps',
      name: isPaced(sport) ? 'pace' : 'speed',
      color: colors.sport[sport],
      figureOf: mps => (mps <= STANDSTILL_MPS ? stopped : format.velocity(mps, sport)),
      axis: velocityAxis(sport, format, speedsMps),
    },
    { channel: 'hr', name: 'hr', color: colors.danger, figureOf: format.heartRate, axis: plain },
    {
      channel: 'altitudeM',
      name: 'altitude',
      color: colors.secondText,
      figureOf: format.elevation,
      axis: plain,
    },
  ];
}

/** Over less than a minute, the fastest stretch is mostly a slip of the satellites. */
function topOf(channel, { stepS, [channel]: figures }) {
  const isEffort = channel === 'speedMps' || channel === 'powerW';
  const size = isEffort ? Math.min(figures.length, Math.ceil(MINUTE_S / stepS)) : 1;
  const stretches = windowed(isEffort ? figures : figures.filter(Number.isFinite), size);
  return Math.max(...stretches.map(mean));
}

/** A panel for each channel that has something to show, with its highest figure as `top`. */
export function panelsOf(sport, recording, points, wording) {
  const readingsOf = channel => points.map(point => point[channel]).filter(Number.isFinite);
  return looksOf(sport, readingsOf('speedMps'), wording).flatMap(look => {
    const readings = readingsOf(look.channel);
    const [least, most] = [Math.min(...readings), Math.max(...readings)];
    const isFlat = look.channel === 'altitudeM' ? most - least < FLAT_M : !most;
    return readings.length < 2 || isFlat ? [] : { ...look, top: topOf(look.channel, recording) };
  });
}
