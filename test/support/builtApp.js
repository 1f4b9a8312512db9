import { build, preview } from 'vite';
import { viteConfig } from '../../dev/browser/viteConfig.js';
import { startDevServer } from '../../dev/server/index.js';
import { createTestDatabase } from './database.js';

/** A production browser build and its API, on free ports and a database of their own. */
export async function serveBuiltApp() {
  await build(viteConfig({ production: true }));
  const database = await createTestDatabase();
  const api = await startDevServer({ port: 0, databaseUrl: database.url });
  const app = await preview(viteConfig({ apiUrl: api.url, port: 0, production: true }));
  return {
    url: app.resolvedUrls.local[0],
    async close() {
      await app.close();
      await api.close();
      await database.drop();
    },
  };
}
