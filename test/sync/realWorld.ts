// The real server for one test file, with the same few helpers as the in-memory one.
import WebSocket from 'ws';

import { serverPorts } from '../../src/lib/api/server';
import { serverForFile } from '../server/harness';
import { signUp } from '../support/client';

// Node 20 has none of its own.
globalThis.WebSocket ??= WebSocket;

export const realWorld = () => worldOf(serverForFile());

export function worldOf(server) {
  return {
    server,
    ports: (clock) => serverPorts(server.url, clock),
    signUp: async (name) => (await signUp(server, name)).session,
    inviteToken: (email) => server.mailbox.inviteToken(email),
    code: (email) => server.mailbox.code(email),
    purge: () => server.runJobs(),
    sql: (text, values) => server.database.sql(text, values),
    /** Time passes for the server and these apps alike, without firing their timers. */
    pass(ms, apps) {
      server.clock.advance(ms);
      for (const { device } of apps) device.clock.skew += ms;
    },
  };
}
