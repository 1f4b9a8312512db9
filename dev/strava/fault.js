import { STATUS_CODES } from 'node:http';

export const fault = (response, status, resource, field, code = 'invalid') =>
  response
    .status(status)
    .json({ message: STATUS_CODES[status], errors: [{ resource, field, code }] });
