import { attemptAsync, noop, uniqBy } from 'es-toolkit';
import { Refusal } from '../model/Refusal.js';
import { gunzipped } from './archives/inflate.js';
import { forEachFile } from './archives/pickedFile.js';
import { readFit } from './fit/readFit.js';
import { isFit } from './fit/slices.js';
import { legOf } from './track/leg.js';
import { readXml } from './xml/readXml.js';

async function readLegs(file, sport, onProgress) {
  const bytes = await gunzipped(await file.read(), () => onProgress(0));
  if (!bytes.length) throw new Refusal('fileEmpty');
  const legs = [];
  for (const track of await (isFit(bytes) ? readFit : readXml)(bytes, onProgress)) {
    const leg = await legOf(track, track.sport ?? sport, () => onProgress(1));
    if (leg) legs.push(leg);
  }
  return legs;
}

/**
 * The activities in a FIT, TCX or GPX file, packed or not, one for each leg, without any position.
 * A zip gives those of its sound files; `forEachFile` tells how each of them fares.
 * @param options.sport stands in where the file names none; without it, that leg's `sport` is null
 * @param options.onProgress is told the share read after each short stretch of work, and awaited
 */
export async function readActivityFile(bytes, name, { sport = null, onProgress = noop } = {}) {
  const legs = [];
  let refusal;
  async function visit(file) {
    const [error, found] = await attemptAsync(() => readLegs(file, sport, onProgress));
    refusal ??= error;
    legs.push(...(found ?? []));
  }
  await forEachFile(
    { name, size: bytes.length, read: async (...range) => bytes.subarray(...range) },
    visit,
    onProgress,
  );
  if (!legs.length) throw refusal ?? new Refusal('fileWithoutActivity');
  return uniqBy(legs, leg => `${leg.startAt} ${leg.elapsedS}`);
}
