import axios, { AxiosError } from 'axios';
import { remembered } from './remembered.js';

const send = axios.getAdapter(axios.defaults.adapter);

/** Airplane mode: the app is told that it is offline, and its requests fail. */
export async function createNetwork(storage) {
  const online = await remembered(storage, 'online', true);

  async function adapter(request) {
    if (!online.get()) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
    return send(request);
  }

  function subscribe(listener) {
    listener(online.get());
    return online.subscribe(listener);
  }

  return { http: axios.create({ adapter }), network: { online, subscribe } };
}
