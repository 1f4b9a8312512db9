import * as z from 'zod';
import { isDatabaseUnavailable } from '../db/pool.js';
import { HttpError } from '../HttpError.js';

const MAX_PROBLEMS = 5;

const describeProblems = zodError =>
  zodError.issues
    .slice(0, MAX_PROBLEMS)
    .map(({ path, message }) => `${path.join('.') || 'body'}: ${message}`);

function answerTo(error) {
  if (error instanceof HttpError) return [error.status, { error: error.code }];
  if (error instanceof z.ZodError) {
    return [400, { error: 'invalid_request', problems: describeProblems(error) }];
  }
  if (error.type === 'entity.too.large') return [413, { error: 'too_large' }];
  // Express marks a body or an address that it can't read. A provider's status is never passed on.
  if (error.expose || error instanceof URIError) return [400, { error: 'invalid_request' }];
  if (isDatabaseUnavailable(error)) return [503, { error: 'database_unavailable' }];
  return [500, { error: 'server_error' }];
}

export function notFound() {
  throw new HttpError(404, 'not_found');
}

export function handleErrors(error, _request, response, _next) {
  const [status, body] = answerTo(error);
  // pino-http logs this with the request.
  if (status >= 500) response.err = error;
  if (response.headersSent) response.destroy();
  else response.status(status).json(body);
}
