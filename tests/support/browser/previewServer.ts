import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

/** Serves the output of `npm run export:preview` on a free loopback port. */
export async function startPreviewServer() {
  const server = createServer(sirv(process.env.PREVIEW_DIRECTORY ?? 'dev/dist', { etag: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stopServer() {
      server.close();
      server.closeAllConnections();
    },
  };
}
