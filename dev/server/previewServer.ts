import {once} from 'node:events';
import {get} from 'node:http';
import type {AddressInfo} from 'node:net';
import path from 'node:path';

import express from 'express';
import {createProxyMiddleware} from 'http-proxy-middleware';
import {createConnectMiddleware, loadConfig} from 'metro';

const PROJECT_ROOT = path.resolve(__dirname, '../..');

interface PreviewOptions {
  /** 0 selects a free port. */
  port: number;
  isProduction: boolean;
  /** Served under `/api`. Without it the preview uses `FakeShareApi`. */
  backendUrl?: string;
}

interface PreviewServer {
  url: string;
  close(): Promise<void>;
}

/** Resolves once the first bundle is built. */
export async function startPreviewServer({
  port,
  isProduction,
  backendUrl,
}: PreviewOptions): Promise<PreviewServer> {
  const metroConfig = await loadConfig({
    config: path.join(PROJECT_ROOT, 'dev/metro.config.js'),
  });
  const metro = await createConnectMiddleware(
    {
      ...metroConfig,
      reporter: {
        update: event => {
          if (event.type === 'bundling_error') {
            console.error(event.error.message);
          }
        },
      },
    },
    {watch: !isProduction},
  );

  const bundlePath = `/dev/index.bundle?platform=web&dev=${!isProduction}&minify=${isProduction}`;
  const app = express();
  app.use(
    '/fonts',
    express.static(path.join(PROJECT_ROOT, 'src/assets/fonts')),
  );
  app.get('/favicon.ico', (_request, response) => {
    response.sendFile('scripts/icons/logo.svg', {root: PROJECT_ROOT});
  });
  app.get('/preview-config.json', (_request, response) => {
    response.json({hasBackend: backendUrl !== undefined});
  });
  app.get('/app.js', (_request, response) => {
    response.redirect(bundlePath);
  });
  if (backendUrl) {
    app.use('/api', createProxyMiddleware({target: backendUrl}));
  }
  // Every path without a file extension is an address inside the app, such as /import/CODE.
  app.get(/^[^.]*$/, (_request, response) => {
    response.sendFile('dev/public/index.html', {root: PROJECT_ROOT});
  });
  app.use(metro.middleware);

  const server = app.listen(port, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  // Unlike `fetch`, `get` has no timeout, which a first build on a slow machine can exceed.
  const [bundleResponse] = await once(get(url + bundlePath), 'response');
  bundleResponse.resume();

  return {
    url,
    close: async () => {
      server.close();
      server.closeAllConnections();
      await metro.end();
    },
  };
}

/** Serves the production bundle without a backend, unless `PREVIEW_URL` names a running preview. */
export async function connectToPreview(): Promise<PreviewServer> {
  const url = process.env.PREVIEW_URL;
  return url
    ? {url, close: async () => {}}
    : startPreviewServer({port: 0, isProduction: true});
}
