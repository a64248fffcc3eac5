import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

export type PreviewServer = { url: string; close(): void };

/** Serves the output of `npm run export:preview` on a free loopback port. */
export async function startPreviewServer(directory = 'dev/dist'): Promise<PreviewServer> {
  const server = createServer(sirv(directory, { maxAge: 3600 }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
