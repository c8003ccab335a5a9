import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { startTestServer, type TestServer } from '../support/server';

/** One server for the file, ready once its tests run. An error in its log fails the test that caused it. */
export function serverForFile(options?: Parameters<typeof startTestServer>[0]) {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer(options)));
  afterEach(() => {
    const errors = server.errors();
    server.logs.length = 0;
    expect(errors).toEqual([]);
  });
  afterAll(() => server.stop());
  return server;
}

export const idsOf = (rows: { id: string }[] = []) => rows.map(({ id }) => id).sort();
