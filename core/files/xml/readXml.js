import { Parser } from 'htmlparser2';
import { Refusal } from '../../model/Refusal.js';
import { xmlDecoder } from './decoder.js';
import { gpxCollector } from './gpx.js';
import { tcxCollector } from './tcx.js';

const SLICE_BYTES = 8000;
const DEEPEST = 50;
const PARSING = { xmlMode: true, lowerCaseTags: true, lowerCaseAttributeNames: true };

function collectorFor(root, attributes) {
  if (root === 'gpx') return gpxCollector(attributes);
  if (root === 'trainingcenterdatabase') return tcxCollector();
  throw new Refusal('fileUnknown');
}

/** The tracks of a GPX or TCX file, read a slice at a time, whatever its namespace prefixes. */
export async function readXml(bytes, onProgress) {
  const path = [];
  let collector;
  let text = '';
  const handlers = {
    onopentag(tag, attributes) {
      const element = tag.slice(tag.indexOf(':') + 1);
      collector ??= collectorFor(element, attributes);
      if (path.push(element) > DEEPEST) throw new Refusal('fileDamaged');
      collector.open(element, attributes);
      text = '';
    },
    ontext(more) {
      text += more;
    },
    onclosetag() {
      collector?.close(path.pop(), text.trim(), path[path.length - 1]);
      text = '';
    },
  };
  const parser = new Parser(handlers, PARSING);
  const decode = xmlDecoder(bytes);

  for (let at = 0; at < bytes.length; at += SLICE_BYTES) {
    parser.write(decode(bytes.subarray(at, at + SLICE_BYTES)));
    if (!collector) throw new Refusal('fileUnknown');
    await onProgress(Math.min(1, (at + SLICE_BYTES) / bytes.length));
  }
  if (path.length) throw new Refusal('fileDamaged');
  return collector.tracks;
}
