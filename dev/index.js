import { createServer } from 'vite';
import { viteConfig } from './browser/viteConfig.js';
import { startDevServer } from './server/index.js';

const { PORT = 4000, APP_PORT = 5173 } = process.env;

try {
  const api = await startDevServer({ port: Number(PORT) });
  const app = await createServer(viteConfig({ apiUrl: api.url, port: Number(APP_PORT) }));
  await app.listen();
  console.log(`Tercet is at ${app.resolvedUrls.local[0]} and its API at ${api.url}`);
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
