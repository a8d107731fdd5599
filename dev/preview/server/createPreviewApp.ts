import { readdir } from 'node:fs/promises';
import express, {
  type ErrorRequestHandler,
  type Express,
  type RequestHandler,
} from 'express';
import { getErrorCode } from '../../../src/domain/errors';
import {
  type AppDirectories,
  CONFIG_URL,
  FILES_URL,
  type PreviewConfig,
  SAMPLES_URL,
} from '../protocol';
import type { Backend } from './createBackend';
import { createBackendRouter } from './createBackendRouter';
import { PathMapper, SAMPLES_DIRECTORY } from './PathMapper';

/**
 * The Host check stops DNS rebinding, the Origin check stops cross-site POST
 * requests, and the header stops other sites from embedding the media.
 */
const requireOwnOrigin: RequestHandler = (request, response, next) => {
  const port = request.socket.localPort;
  const { host = '', origin } = request.headers;
  const isOwnHost = [`127.0.0.1:${port}`, `localhost:${port}`].includes(host);
  const isOwnOrigin = origin === undefined || origin === `http://${host}`;
  if (!isOwnHost || !isOwnOrigin) {
    response.sendStatus(403);
    return;
  }
  response.set('Cross-Origin-Resource-Policy', 'same-origin');
  next();
};

const sendError: ErrorRequestHandler = (error, _request, response, _next) => {
  const code = getErrorCode(error);
  response
    .status(code === 'INVALID_ARGUMENT' ? 400 : 500)
    .json({ error: { code, message: error.message } });
};

/** Serves everything but the bundle. `backend` is null with `--fake`. */
export function createPreviewApp(backend: Backend | null): Express {
  const app = express().use(requireOwnOrigin);
  let directories: AppDirectories | null = null;

  if (backend) {
    const mapper = new PathMapper(backend.rootDirectory);
    app.use(createBackendRouter(backend, mapper));
    directories = {
      dataDirectory: mapper.toVirtualPath(backend.fileSystem.dataDirectory),
      cacheDirectory: mapper.toVirtualPath(backend.fileSystem.cacheDirectory),
    };
  }

  return app
    .get(CONFIG_URL, async (_request, response) => {
      const sampleNames = await readdir(SAMPLES_DIRECTORY);
      const config: PreviewConfig = { sampleNames, directories };
      response.json({ result: config });
    })
    .use(SAMPLES_URL, express.static(SAMPLES_DIRECTORY))
    .use([FILES_URL, SAMPLES_URL], (_request, response) => {
      response.sendStatus(404);
    })
    .use(sendError);
}
