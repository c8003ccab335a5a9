// Reading a request. Routes check what they get with core's `parsed`, so a bad field is refused in
// the same words here as in an op.
import type { HttpBindings } from '@hono/node-server';
import { LIMITS } from '@porchnote/core/limits';
import { invalid, parsed } from '@porchnote/core/ops/transaction';
import type { Context } from 'hono';
import type { z } from 'zod';
import { Failure } from '../services/failure';

/** From Node's own stream, which costs a small request far less than a web stream does. */
async function readBody(c: Context, what: string, maxBytes: number): Promise<Buffer> {
  const { incoming } = c.env as HttpBindings;
  const tooLarge = (): Failure =>
    new Failure(413, 'too_large', `${what} can be up to ${maxBytes / 2 ** 20} MB in size.`);
  if (Number(incoming.headers['content-length']) > maxBytes) throw tooLarge();
  const chunks: Buffer[] = [];
  let size = 0;
  try {
    for await (const chunk of incoming.iterator({ destroyOnReturn: false })) {
      size += chunk.length;
      if (size > maxBytes) break;
      chunks.push(chunk);
    }
  } catch {
    // The client disconnected, which is not a server error.
    throw new Failure(400, 'malformed', 'The request’s body is incomplete.');
  }
  if (size > maxBytes) throw tooLarge();
  return Buffer.concat(chunks);
}

function parseJson(body: Buffer): unknown {
  try {
    return JSON.parse(body.toString());
  } catch {
    throw new Failure(400, 'malformed', 'The request’s body is not JSON.');
  }
}

function nestsWithin(levels: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return true;
  return levels > 0 && Object.values(value).every((inner) => nestsWithin(levels - 1, inner));
}

export async function jsonBody<S extends z.ZodType>(c: Context, schema: S): Promise<z.output<S>> {
  const body = parseJson(await readBody(c, 'A request’s body', LIMITS.bodyBytes));
  if (!nestsWithin(LIMITS.bodyDepth, body)) {
    throw invalid(`A request’s body can nest up to ${LIMITS.bodyDepth} deep.`);
  }
  return parsed(schema, body);
}

export function photoBody(c: Context): Promise<Buffer> {
  return readBody(c, 'A photo', LIMITS.photoBytes);
}

/** The path's parameters and the query's together. An empty one counts as left out. */
export function parameters<S extends z.ZodType>(c: Context, schema: S): z.output<S> {
  const given = Object.entries(c.req.query()).filter(([, value]) => value !== '');
  return parsed(schema, { ...Object.fromEntries(given), ...c.req.param() });
}

/** Each trusted proxy appends the address that it heard from. Anything before those is hearsay. */
export function clientIp(c: Context, trustedProxyHops: number): string {
  const { incoming } = c.env as HttpBindings;
  const forwarded = c.req.header('X-Forwarded-For')?.split(',') ?? [];
  const hops = [...forwarded, incoming.socket.remoteAddress];
  return hops[Math.max(0, hops.length - 1 - trustedProxyHops)]?.trim() ?? '';
}
