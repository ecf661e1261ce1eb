import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import createStaticHandler from 'sirv';

import { exportPreview } from '../run-expo';

export interface PreviewServer {
  url: string;
  close: () => Promise<void>;
}

/** Exports the dev entry point and serves it on loopback. `$PREVIEW_URL` names a running one instead. */
export async function servePreview(): Promise<PreviewServer> {
  const runningUrl = process.env.PREVIEW_URL;
  if (runningUrl !== undefined) return { url: runningUrl, close: () => Promise.resolve() };

  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'preview-'));
  exportPreview(outputDirectory);
  const server = createServer(createStaticHandler(outputDirectory, { single: true }));
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: async () => {
      server.close();
      server.closeAllConnections();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
