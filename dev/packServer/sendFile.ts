import type { ServerResponse } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

import { MAX_PART_BYTES } from '../../src/domain/pack';
import type { PackServerFault } from './control';

const SLOW_CHUNK_COUNT = 20;
const SLOW_CHUNK_INTERVAL_MS = 100;
const LOGIN_PAGE = '<!doctype html><title>Wi-Fi login</title><p>Accept the terms to connect.';

async function sendSlowly(response: ServerResponse, body: Uint8Array): Promise<void> {
  const chunkBytes = Math.ceil(body.length / SLOW_CHUNK_COUNT);
  for (let offset = 0; offset < body.length && !response.destroyed; offset += chunkBytes) {
    await sleep(SLOW_CHUNK_INTERVAL_MS);
    response.write(body.subarray(offset, offset + chunkBytes));
  }
  response.end();
}

export function sendFile(
  response: ServerResponse,
  body: Uint8Array,
  fault: PackServerFault | null,
) {
  const headers = { 'Content-Length': body.length };
  const firstHalf = body.subarray(0, Math.floor(body.length / 2));
  switch (fault?.kind) {
    case undefined:
      return response.writeHead(200, headers).end(body);
    case 'refuse':
      return response.writeHead(fault.status ?? 503).end('Refused');
    case 'login_page':
      return response.writeHead(200, { 'Content-Type': 'text/html' }).end(LOGIN_PAGE);
    case 'stall':
      return response.writeHead(200, headers).write(firstHalf);
    case 'drop':
      return response.writeHead(200, headers).write(firstHalf, () => response.destroy());
    case 'corrupt':
      return response.writeHead(200, headers).end(Buffer.from(body).fill(0, firstHalf.length));
    case 'slow':
      return sendSlowly(response.writeHead(200, headers), body);
    case 'oversize':
      // The response never ends, so a client that does not enforce its limit stalls.
      return response
        .writeHead(200)
        .write(Buffer.concat([body, Buffer.alloc(MAX_PART_BYTES, ' ')]));
  }
}
