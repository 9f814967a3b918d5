import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sirv from 'sirv';

import { addStandInRoutes } from './standInRoutes';

/** Serves dev/dist and the stand-ins' routes on loopback. `port` 0 selects a free port. */
export async function startPreviewServer(port: number): Promise<{ server: Server; url: string }> {
  const serveExport = sirv(path.join(__dirname, '../dist'), {
    single: true,
    dev: true,
    etag: true,
  });
  const server = createServer(addStandInRoutes(serveExport)).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return { server, url: `http://localhost:${(server.address() as AddressInfo).port}` };
}
