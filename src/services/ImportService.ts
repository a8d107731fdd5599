import { createStore } from 'zustand/vanilla';
import { AppError, getErrorCode } from '../domain/errors';
import { createProjectName, getExtension } from '../domain/fileNames';
import { validateSource, type Project } from '../domain/project';
import { getSettings, upsertByProjectId } from '../domain/records';
import type { PickedVideo } from '../modules/VideoPicker';
import { SOURCES_DIRECTORY, THUMBNAILS_DIRECTORY } from './AppFiles';
import { raceWithAbort, throwIfAborted } from './cancellation';
import type { PermissionService } from './PermissionService';
import type { ServiceContext } from './ServiceContext';
import type { SourceService } from './SourceService';

interface ImportState {
  phase: 'idle' | 'picking' | 'reading';
}

export class ImportService {
  readonly state = createStore<ImportState>(() => ({ phase: 'idle' }));

  private abortController = new AbortController();

  constructor(
    private readonly context: ServiceContext,
    private readonly permissions: PermissionService,
    private readonly sources: SourceService,
  ) {}

  /**
   * Resolves with the new project, or with null if the picker was dismissed or
   * an import is in progress. A rejection leaves no file and no record.
   */
  async importVideo(): Promise<Project | null> {
    if (this.state.getState().phase !== 'idle') {
      return null;
    }
    this.state.setState({ phase: 'picking' });
    try {
      await this.permissions.requireAccess();
      const video = await this.context.picker.pickVideo();
      if (!video) {
        return null;
      }
      this.abortController = new AbortController();
      this.state.setState({ phase: 'reading' });
      return await this.createProject(video, this.abortController.signal);
    } catch (error) {
      const code = getErrorCode(error, 'IMPORT_FAILED');
      if (code === 'PERMISSION_DENIED') {
        this.permissions.markDenied();
      }
      throw new AppError(code, `${error}`);
    } finally {
      this.state.setState({ phase: 'idle' });
    }
  }

  cancelImport(): void {
    this.abortController.abort();
  }

  private async createProject(
    video: PickedVideo,
    signal: AbortSignal,
  ): Promise<Project> {
    const { engine, files, storage, generateId } = this.context;
    const id = generateId();
    const thumbnailPath = `${THUMBNAILS_DIRECTORY}/${id}.jpg`;
    const sourceUri = await this.acquireSource(video, id);
    try {
      const uri = files.getSourceUri({ sourceUri });
      const probe = await raceWithAbort(engine.probeVideo(uri), signal);
      const sourceProperties = validateSource(probe);
      const hasThumbnail = await raceWithAbort(
        this.saveThumbnail(uri, thumbnailPath, signal),
        signal,
      );
      const createdAt = new Date().toISOString();
      const project: Project = {
        ...sourceProperties,
        id,
        name: createProjectName(video.fileName),
        sourceUri,
        thumbnailUri: hasThumbnail ? thumbnailPath : null,
        status: 'imported',
        editSummary: null,
        editRevision: 0,
        createdAt,
        updatedAt: createdAt,
      };
      await storage.commit(records => ({
        projects: [project, ...records.projects],
        settings: upsertByProjectId(records.settings, getSettings(records, id)),
      }));
      return project;
    } catch (error) {
      await files.discardFiles([files.getDataPath(thumbnailPath)]);
      await this.sources.releaseSource(sourceUri);
      throw error;
    }
  }

  /** Resolves with the project's `sourceUri`. */
  private async acquireSource(video: PickedVideo, id: string): Promise<string> {
    if (video.kind === 'original') {
      return video.uri;
    }
    const { files } = this.context;
    // AVFoundation selects its demuxer by the extension.
    const sourceUri = `${SOURCES_DIRECTORY}/${id}${getExtension(video.path)}`;
    try {
      await files.moveToDataDirectory(video.path, sourceUri);
      return sourceUri;
    } catch (error) {
      await files.discardFiles([video.path, files.getDataPath(sourceUri)]);
      throw error;
    }
  }

  /** Resolves with false on failure, which is no reason to refuse a video. */
  private async saveThumbnail(
    uri: string,
    thumbnailPath: string,
    signal: AbortSignal,
  ): Promise<boolean> {
    const { engine, files } = this.context;
    const temporaryPath = await engine.extractThumbnail(uri).catch(() => null);
    if (temporaryPath === null) {
      return false;
    }
    try {
      await files.moveToDataDirectory(temporaryPath, thumbnailPath);
      // A cancelled import does not wait for this method, and has cleaned up.
      throwIfAborted(signal);
      return true;
    } catch {
      await files.discardFiles([
        temporaryPath,
        files.getDataPath(thumbnailPath),
      ]);
      return false;
    }
  }
}
