import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import createStaticHandler from 'sirv';

import { PREVIEW_ENVIRONMENT } from '../expo-environment';

const PREVIEW_DIRECTORY = path.join(__dirname, '../../dev');

export interface PreviewServer {
  url: string;
  close: () => Promise<void>;
}

/** Exports the dev entry point and serves it on loopback. `$PREVIEW_URL` names a running one instead. */
export async function servePreview(): Promise<PreviewServer> {
  const { PREVIEW_URL } = process.env;
  if (PREVIEW_URL !== undefined) return { url: PREVIEW_URL, close: () => Promise.resolve() };

  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'preview-'));
  await promisify(execFile)(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      '--platform',
      'web',
      '--output-dir',
      outputDirectory,
    ],
    { cwd: PREVIEW_DIRECTORY, env: { ...process.env, ...PREVIEW_ENVIRONMENT } },
  );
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
