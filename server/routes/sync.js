import { pull } from '../sync/pull.js';
import { push } from '../sync/push.js';
import { readRequest, syncBody } from '../sync/readRequest.js';

async function sync(pool, userId, request, quotaMb) {
  if (request.pull && !request.entries.length) {
    return { refused: [], ...(await pull(pool, userId, request)) };
  }
  const reply = await push(pool, userId, request, quotaMb);
  if (!request.pull || reply.cursor === reply.latest) return reply;
  return { ...reply, ...(await pull(pool, userId, request, reply.lastEntryId)) };
}

/** Records stay text: parsing a page only to print it again would hold up other athletes' requests. */
function replyText({ put, ...rest }) {
  const kinds = Object.entries(put).map(([kind, records]) => `"${kind}":${records}`);
  return `{"put":{${kinds.join()}},${JSON.stringify(rest).slice(1)}`;
}

export const syncRoute = ({ pool, settings }) => [
  syncBody,
  async ({ userId, body }, response) => {
    const reply = await sync(pool, userId, readRequest(body), settings.RECORD_QUOTA_MB);
    response.type('json').send(replyText(reply));
  },
];
