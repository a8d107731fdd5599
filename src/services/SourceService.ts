import { createStore } from 'zustand/vanilla';
import { AppError, getErrorCode } from '../domain/errors';
import type { Project } from '../domain/project';
import { isAppOwnedSource } from './AppFiles';
import { raceWithAbort } from './cancellation';
import type { ServiceContext } from './ServiceContext';

interface SourceState {
  isMissingByProjectId: Record<string, boolean>;
}

/** Tracks the availability of source videos, and releases unused ones. */
export class SourceService {
  readonly state = createStore<SourceState>(() => ({
    isMissingByProjectId: {},
  }));

  constructor(private readonly context: ServiceContext) {}

  /** Resolves with true if the source can be read, and updates `state`. */
  async checkSource(project: Project): Promise<boolean> {
    const { engine, files } = this.context;
    const isReadable = await engine.isUriReadable(files.getSourceUri(project));
    this.state.setState(({ isMissingByProjectId }) => ({
      isMissingByProjectId: {
        ...isMissingByProjectId,
        [project.id]: !isReadable,
      },
    }));
    return isReadable;
  }

  /**
   * Runs `operation` on the source's URI. Rejects with `SOURCE_MISSING` if the
   * source is gone before it, or is gone when it fails.
   */
  async readSource<Result>(
    project: Project,
    signal: AbortSignal,
    operation: (uri: string) => Promise<Result>,
  ): Promise<Result> {
    await raceWithAbort(this.requireSource(project), signal);
    try {
      return await operation(this.context.files.getSourceUri(project));
    } catch (error) {
      if (getErrorCode(error) !== 'CANCELLED') {
        await raceWithAbort(this.requireSource(project), signal);
      }
      throw error;
    }
  }

  /**
   * Deletes an app-owned copy, or releases the read grant of an original that
   * no project uses. Never rejects, and never changes an original.
   */
  async releaseSource(sourceUri: string): Promise<void> {
    const { engine, files, storage } = this.context;
    if (isAppOwnedSource(sourceUri)) {
      await files.discardFiles([files.getDataPath(sourceUri)]);
      return;
    }
    try {
      const isUnused =
        (await storage.hasAllRecords('projects')) &&
        storage.state
          .getState()
          .projects.every(project => project.sourceUri !== sourceUri);
      if (isUnused) {
        await engine.releaseUriAccess(sourceUri);
      }
    } catch {
      // A grant that stays is harmless: Android drops the oldest at its limit.
    }
  }

  private async requireSource(project: Project): Promise<void> {
    if (!(await this.checkSource(project))) {
      throw new AppError(
        'SOURCE_MISSING',
        `The source of project ${project.id} is not readable`,
      );
    }
  }
}
