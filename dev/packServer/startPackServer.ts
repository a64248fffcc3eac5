import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import * as v from 'valibot';

import { createFrenchPack } from '../../scripts/pack/createFrenchPack';
import { MANIFEST_FILE_NAME, type Pack } from '../../scripts/pack/createPack';
import {
  CONTROL_PATH,
  DEFAULT_PACK_SERVER_PORT,
  faultSchema,
  type PackServerFault,
} from './control';
import { sendFile } from './sendFile';

const HOST = '127.0.0.1';
const MANIFEST_PATH = `/${MANIFEST_FILE_NAME}`;

type Options = {
  /** 0 selects a free port. */
  port?: number;
  /** Defaults to the real pack, built from packs/fr/ at the first request. */
  pack?: Pack;
};

export type PackServer = {
  manifestUrl: string;
  /** The paths of the file requests, in order. */
  requestPaths: string[];
  setFault(fault: PackServerFault | null): void;
  setPack(pack: Pack): void;
  close(): Promise<void>;
};

export async function startPackServer(options: Options = {}): Promise<PackServer> {
  const requestPaths: string[] = [];
  let pack = options.pack;
  let fault: PackServerFault | null = null;
  let matchCount = 0;

  function setFault(nextFault: PackServerFault | null): void {
    fault = nextFault;
    matchCount = 0;
  }

  function selectFault(path: string): PackServerFault | null {
    if (!fault) return null;
    const { kind, skipCount = 0, requestCount = Infinity } = fault;
    const target = fault.target ?? (kind === 'login_page' ? 'manifest' : 'parts');
    if (target !== (path === MANIFEST_PATH ? 'manifest' : 'parts')) return null;
    matchCount += 1;
    return matchCount > skipCount && matchCount <= skipCount + requestCount ? fault : null;
  }

  async function handleControlRequest(request: IncomingMessage, response: ServerResponse) {
    if (request.method === 'POST') {
      try {
        setFault(v.parse(v.nullable(faultSchema), JSON.parse(await text(request))));
      } catch (error) {
        return response.writeHead(400).end(`Invalid fault: ${String(error)}`);
      }
    }
    response.setHeader('Content-Type', 'application/json');
    return response.end(JSON.stringify({ fault, requestPaths }));
  }

  async function handleRequest(request: IncomingMessage, response: ServerResponse) {
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Access-Control-Allow-Headers', 'Content-Type');
    response.setHeader('Cache-Control', 'no-store');
    if (request.method === 'OPTIONS') return response.writeHead(204).end();
    const path = request.url ?? '/';
    if (path === CONTROL_PATH) return handleControlRequest(request, response);

    requestPaths.push(path);
    pack ??= createFrenchPack();
    const body = pack.files.get(path.slice(1));
    if (!body) return response.writeHead(404).end('Not found');
    return sendFile(response, body, selectFault(path));
  }

  const server = createServer((request, response) => {
    handleRequest(request, response).catch((error: unknown) => {
      console.error(`Pack server: ${String(error)}`);
      response.statusCode = 500;
      response.end(String(error));
    });
  });
  await once(server.listen(options.port ?? DEFAULT_PACK_SERVER_PORT, HOST), 'listening');

  return {
    manifestUrl: `http://${HOST}:${(server.address() as AddressInfo).port}${MANIFEST_PATH}`,
    requestPaths,
    setFault,
    setPack(nextPack) {
      pack = nextPack;
    },
    async close() {
      const closing = once(server.close(), 'close');
      server.closeAllConnections();
      await closing;
    },
  };
}
