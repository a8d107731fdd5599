import type { Project } from '../domain/project';
import type { FileSystem } from '../modules/FileSystem';

export const SOURCES_DIRECTORY = 'sources';
export const THUMBNAILS_DIRECTORY = 'thumbnails';
export const RENDERS_DIRECTORY = 'renders';
export const LOUDNESS_DIRECTORY = 'loudness';

export function isAppOwnedSource(sourceUri: string): boolean {
  return sourceUri.startsWith(`${SOURCES_DIRECTORY}/`);
}

/**
 * Resolves the relative paths in records. Records hold no absolute path,
 * because iOS moves the app's container on updates.
 */
export class AppFiles {
  constructor(private readonly fileSystem: FileSystem) {}

  getDataPath(relativePath: string): string {
    return `${this.fileSystem.dataDirectory}/${relativePath}`;
  }

  getCachePath(relativePath: string): string {
    return `${this.fileSystem.cacheDirectory}/${relativePath}`;
  }

  getRenderPath(jobId: string): string {
    return this.getDataPath(`${RENDERS_DIRECTORY}/${jobId}.mp4`);
  }

  getSourceUri({ sourceUri }: Pick<Project, 'sourceUri'>): string {
    return isAppOwnedSource(sourceUri)
      ? this.fileSystem.getFileUri(this.getDataPath(sourceUri))
      : sourceUri;
  }

  getThumbnailUri({ thumbnailUri }: Project): string | null {
    return thumbnailUri === null
      ? null
      : this.fileSystem.getFileUri(this.getDataPath(thumbnailUri));
  }

  async createParentDirectory(path: string): Promise<void> {
    await this.fileSystem.createDirectory(path.slice(0, path.lastIndexOf('/')));
  }

  async moveToDataDirectory(path: string, relativePath: string): Promise<void> {
    const destinationPath = this.getDataPath(relativePath);
    await this.createParentDirectory(destinationPath);
    await this.fileSystem.moveFile(path, destinationPath);
  }

  /** Never rejects: the next launch deletes any file that no record needs. */
  async discardFiles(paths: string[]): Promise<void> {
    await Promise.allSettled(
      paths.map(path => this.fileSystem.deleteFile(path)),
    );
  }
}
