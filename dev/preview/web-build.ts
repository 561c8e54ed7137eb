import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';
import { PROJECT_ROOT, runExpo } from '@dev/node/expo-cli';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'dev/dist');

export interface WebServer {
  url: string;
  close(): Promise<void>;
}

/** Exports the production web build of the dev entry. `DAWNLINE_SKIP_BUILD=1` keeps the last one. */
export async function exportWebBuild(): Promise<void> {
  if (process.env.DAWNLINE_SKIP_BUILD === '1') return;
  await runExpo(['export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY, 'dev']);
}

/** Serves the output of `exportWebBuild` on a free loopback port. */
export async function serveWebBuild(): Promise<WebServer> {
  const server = createServer(sirv(OUTPUT_DIRECTORY, { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://localhost:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
