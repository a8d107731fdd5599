import { createStore } from 'zustand/vanilla';
import { AppError } from '../domain/errors';
import {
  decodeLoudness,
  WINDOW_MS,
  type Loudness,
  type LoudnessCache,
} from '../domain/loudness';
import type { Project } from '../domain/project';
import { findByProjectId, upsertByProjectId } from '../domain/records';
import { LOUDNESS_DIRECTORY } from './AppFiles';
import { runEngineJob } from './runEngineJob';
import type { ServiceContext } from './ServiceContext';
import type { SourceService } from './SourceService';

interface LoudnessState {
  /** From 0 to 1, while the engine decodes that project's audio. */
  progressByProjectId: Record<string, number | undefined>;
}

/** Provides loudness from memory, from the cache file, or by decoding. */
export class LoudnessService {
  readonly state = createStore<LoudnessState>(() => ({
    progressByProjectId: {},
  }));

  /** Only the latest project's loudness stays in memory. */
  private latest: { projectId: string; loudness: Loudness } | null = null;

  constructor(
    private readonly context: ServiceContext,
    private readonly sources: SourceService,
  ) {}

  /** Callers make one call at a time per project, so audio is decoded once. */
  async loadLoudness(project: Project, signal: AbortSignal): Promise<Loudness> {
    if (this.latest?.projectId === project.id) {
      return this.latest.loudness;
    }
    const { loudnessCaches } = this.context.storage.state.getState();
    const cache = findByProjectId(loudnessCaches, project.id);
    const loudness =
      (cache && (await this.readFile(cache.fileUri, project))) ??
      (await this.rebuildCache(project, cache, signal));
    this.latest = { projectId: project.id, loudness };
    return loudness;
  }

  async getCacheBytes(): Promise<number> {
    const { fileSystem, files } = this.context;
    const directory = files.getCachePath(LOUDNESS_DIRECTORY);
    const entries = await fileSystem.listFiles(directory);
    return entries.reduce((total, entry) => total + entry.sizeBytes, 0);
  }

  /** Leaves the file of a running analysis, which has no record yet. */
  async clearCache(): Promise<void> {
    const { fileSystem, files, storage } = this.context;
    const { loudnessCaches } = storage.state.getState();
    await Promise.all(
      loudnessCaches.map(cache =>
        fileSystem.deleteFile(files.getCachePath(cache.fileUri)),
      ),
    );
  }

  /** Resolves with null if the file is missing or has the wrong length. */
  private async readFile(
    fileUri: string,
    project: Project,
  ): Promise<Loudness | null> {
    const { fileSystem, files } = this.context;
    const base64 = await fileSystem
      .readFileAsBase64(files.getCachePath(fileUri))
      .catch(() => '');
    return decodeLoudness(base64, project.durationMs);
  }

  private async rebuildCache(
    project: Project,
    invalidCache: LoudnessCache | undefined,
    signal: AbortSignal,
  ): Promise<Loudness> {
    const { files, storage, generateId } = this.context;
    if (invalidCache) {
      await files.discardFiles([files.getCachePath(invalidCache.fileUri)]);
    }
    const fileUri = `${LOUDNESS_DIRECTORY}/${generateId()}.f32`;
    this.setProgress(project, 0);
    try {
      await this.measureLoudness(project, files.getCachePath(fileUri), signal);
      const loudness = await this.readFile(fileUri, project);
      if (!loudness) {
        throw new AppError(
          'DECODE_FAILED',
          `${fileUri} does not match durationMs ${project.durationMs}`,
        );
      }
      await storage.commit(records => ({
        loudnessCaches: upsertByProjectId(records.loudnessCaches, {
          projectId: project.id,
          windowMs: WINDOW_MS,
          fileUri,
          count: loudness.levelsDb.length,
        }),
      }));
      return loudness;
    } catch (error) {
      await files.discardFiles([files.getCachePath(fileUri)]);
      throw error;
    } finally {
      this.setProgress(project, undefined);
    }
  }

  private measureLoudness(
    project: Project,
    outputPath: string,
    signal: AbortSignal,
  ): Promise<void> {
    const { engine } = this.context;
    const { durationMs } = project;
    return this.sources.readSource(project, signal, uri =>
      runEngineJob(this.context, {
        outputPath,
        signal,
        defaultErrorCode: 'DECODE_FAILED',
        startJob: jobId =>
          engine.measureLoudness({ jobId, uri, durationMs, outputPath }),
        onProgress: progress => this.setProgress(project, progress),
      }),
    );
  }

  private setProgress(project: Project, progress: number | undefined): void {
    this.state.setState(({ progressByProjectId }) => ({
      progressByProjectId: { ...progressByProjectId, [project.id]: progress },
    }));
  }
}
