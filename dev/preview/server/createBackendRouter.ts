import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import express, { type RequestHandler, type Router } from 'express';
import type { SilenceEngine } from '../../../src/modules/SilenceEngine';
import {
  ENGINE_URL,
  FILE_SYSTEM_URL,
  FILES_URL,
  PROGRESS_URL,
  UPLOAD_URL,
} from '../protocol';
import type { Backend } from './createBackend';
import { createEngineMethods } from './createEngineMethods';
import { createFileSystemMethods } from './createFileSystemMethods';
import { createMethodRouter } from './createMethodRouter';
import type { PathMapper } from './PathMapper';

function createProgressHandler(engine: SilenceEngine): RequestHandler {
  return (_request, response) => {
    const subscription = engine.onProgress(event =>
      response.write(`data: ${JSON.stringify(event)}\n\n`),
    );
    response.on('close', () => subscription.remove());
    response.type('text/event-stream').flushHeaders();
  };
}

function createUploadHandler(
  directory: string,
  mapper: PathMapper,
): RequestHandler {
  return async (request, response) => {
    const extension = path.extname(String(request.query.fileName));
    const realPath = path.join(directory, randomUUID() + extension);
    try {
      await writeFile(realPath, request);
    } catch (error) {
      await rm(realPath, { force: true });
      throw error;
    }
    response.json({ result: mapper.toVirtualPath(realPath) });
  };
}

export function createBackendRouter(
  { rootDirectory, temporaryDirectory, engine, fileSystem }: Backend,
  mapper: PathMapper,
): Router {
  return express
    .Router()
    .use(ENGINE_URL, createMethodRouter(createEngineMethods(engine, mapper)))
    .use(
      FILE_SYSTEM_URL,
      createMethodRouter(createFileSystemMethods(fileSystem, mapper)),
    )
    .get(PROGRESS_URL, createProgressHandler(engine))
    .post(UPLOAD_URL, createUploadHandler(temporaryDirectory, mapper))
    .use(FILES_URL, express.static(rootDirectory, { dotfiles: 'allow' }));
}
