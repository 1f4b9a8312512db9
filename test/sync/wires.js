import { AxiosError } from 'axios';

export const networkError = request => new AxiosError('Network Error', 'ERR_NETWORK', request);

export const statusError = (request, status, data) =>
  new AxiosError(`Status ${status}`, 'ERR_BAD_RESPONSE', request, null, { status, data });
