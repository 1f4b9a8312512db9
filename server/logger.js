import { pino } from 'pino';

// Only these fields: axios errors carry tokens, and PostgreSQL's carry the failing row.
const describeError = error => ({
  type: error.name,
  code: error.code,
  stack: error.stack,
  cause: error.cause && describeError(error.cause),
});

export const logSerializers = {
  err: describeError,
  req: request => ({ method: request.method, path: request.originalUrl.split('?')[0] }),
  res: response => ({ status: response.statusCode }),
};

export const createLogger = (level, destination) =>
  pino({ level, serializers: logSerializers }, destination);
