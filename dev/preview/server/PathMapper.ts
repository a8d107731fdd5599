import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { z } from 'zod';
import { AppError } from '../../../src/domain/errors';
import { FILES_URL, getFileUri, SAMPLES_URL } from '../protocol';

export const SAMPLES_DIRECTORY = path.join(__dirname, '../../samples');

function resolveInside(directory: string, relativePath: string): string {
  const realPath = path.resolve(path.join(directory, relativePath));
  if (!realPath.startsWith(directory + path.sep)) {
    throw new AppError(
      'INVALID_ARGUMENT',
      `path "${relativePath}" is not inside ${directory}`,
    );
  }
  return realPath;
}

/**
 * Translates the browser's paths and URIs, and rejects those that leave
 * `rootDirectory`. Samples have URIs but no paths, which makes them read-only.
 */
export class PathMapper {
  /** Parses a virtual path into a real one. */
  readonly pathSchema = z
    .string()
    .transform(virtualPath => resolveInside(this.rootDirectory, virtualPath));

  constructor(private readonly rootDirectory: string) {}

  toVirtualPath(realPath: string): string {
    const relativePath = path.relative(this.rootDirectory, realPath);
    return `/${relativePath.split(path.sep).join('/')}`;
  }

  toEngineUri(browserUri: string): string {
    const mounts = [
      [FILES_URL, this.rootDirectory],
      [SAMPLES_URL, SAMPLES_DIRECTORY],
    ];
    for (const [prefix, directory] of mounts) {
      if (browserUri.startsWith(`${prefix}/`)) {
        const relativePath = decodeURIComponent(
          browserUri.slice(prefix.length),
        );
        return pathToFileURL(resolveInside(directory, relativePath)).href;
      }
    }
    throw new AppError(
      'INVALID_ARGUMENT',
      `uri "${browserUri}" is not under ${FILES_URL} or ${SAMPLES_URL}`,
    );
  }

  toBrowserUri(engineUri: string): string {
    return getFileUri(this.toVirtualPath(fileURLToPath(engineUri)));
  }
}
