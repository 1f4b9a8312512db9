import { serveBuiltApp } from '../support/builtApp.js';

export default async function serve() {
  const { url, close } = await serveBuiltApp();
  process.env.TERCET_URL = url;
  return close;
}
