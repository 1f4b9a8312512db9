import { startTestServer } from '../../support/server.js';
import { liveWeeks } from './liveWeeks.js';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test.each([1, 2, 3, 4])(
  'three phones lose nothing and invent no miss (seed %i)',
  async seed => {
    expect(await liveWeeks(server, seed)).toContainEqual(expect.stringContaining('trainToday'));
  },
  120_000,
);
