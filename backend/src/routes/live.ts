// /live. The token comes as the first message, since an address would put it in proxies' logs.
import type { Server } from 'node:http';
import { WebSocketServer, type RawData, type WebSocket } from 'ws';
import { z } from 'zod';
import { CLOSE, type LiveHub } from '../services/live';

const AUTH_WAIT_MS = 10_000;
const HEARTBEAT_MS = 25_000;
const CLOSE_WAIT_MS = 1000;

const greeting = z.object({ type: z.literal('auth'), accessToken: z.string() });

function tokenIn(message: RawData): string {
  try {
    return greeting.parse(JSON.parse(String(message))).accessToken;
  } catch {
    return '';
  }
}

/** Returns what closes every socket. */
export function serveLive(server: Server, hub: LiveHub): () => void {
  const sockets = new WebSocketServer({ noServer: true, path: '/live', maxPayload: 4096 });
  const silent = new WeakSet<WebSocket>();

  function greet(socket: WebSocket): void {
    const deadline = setTimeout(() => socket.close(CLOSE.signedOut), AUTH_WAIT_MS).unref();
    const closed = new Promise((resolve) => socket.once('close', resolve));
    socket.on('error', () => socket.terminate());
    socket.on('pong', () => silent.delete(socket));
    socket.once('message', (message) => {
      clearTimeout(deadline);
      hub.admit(socket, tokenIn(message), closed).catch(() => socket.close(CLOSE.tryAgain));
    });
  }

  server.on('upgrade', (request, stream, head) =>
    sockets.handleUpgrade(request, stream, head, greet),
  );

  const heartbeat = setInterval(() => {
    for (const socket of sockets.clients) {
      if (silent.has(socket)) socket.terminate();
      else socket.ping();
      silent.add(socket);
    }
  }, HEARTBEAT_MS);

  return () => {
    clearInterval(heartbeat);
    sockets.close();
    for (const socket of sockets.clients) socket.close(CLOSE.stopping);
    setTimeout(
      () => sockets.clients.forEach((socket) => socket.terminate()),
      CLOSE_WAIT_MS,
    ).unref();
  };
}
