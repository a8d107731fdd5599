/** The contract between the preview's server and its browser stand-ins. */

export const CONFIG_URL = '/api/config';
/** POST `/<method>` with the arguments as a JSON array. */
export const ENGINE_URL = '/api/engine';
export const FILE_SYSTEM_URL = '/api/file-system';
/** Server-sent events, one `JobProgress` each. */
export const PROGRESS_URL = '/api/progress';
/** POST the bytes of a file, with its name in the `fileName` parameter. */
export const UPLOAD_URL = '/api/uploads';
export const FILES_URL = '/files';
export const SAMPLES_URL = '/samples';

export interface AppDirectories {
  dataDirectory: string;
  cacheDirectory: string;
}

export interface PreviewConfig {
  sampleNames: string[];
  /** Null if the server was started with `--fake`. */
  directories: AppDirectories | null;
}

function encodePath(path: string): string {
  return path.split('/').map(encodeURIComponent).join('/');
}

/**
 * The browser sees virtual paths, whose root is the server's data directory,
 * and origin-relative URIs, so stored records name no host, port or real path.
 */
export function getFileUri(virtualPath: string): string {
  return FILES_URL + encodePath(virtualPath);
}

export function getSampleUri(sampleName: string): string {
  return `${SAMPLES_URL}/${encodePath(sampleName)}`;
}
