import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { AppError, type ErrorCode } from '../../src/domain/errors';
import type {
  GalleryItem,
  JobProgress,
  LoudnessRequest,
  RenderRequest,
  RenderResult,
  SilenceEngine,
  Subscription,
  VideoProbe,
} from '../../src/modules/SilenceEngine';
import { convertError } from './convertError';
import { copyToGallery } from './copyToGallery';
import { probeSource } from './probeSource';
import { ProcessGroup } from './ProcessGroup';
import { readSourceHeader, type SourceHeader } from './readSourceHeader';
import { writeExport } from './writeExport';
import { writeLoudness } from './writeLoudness';
import { writeThumbnail } from './writeThumbnail';

const PROGRESS_INTERVAL_MS = 100;

export interface FfmpegSilenceEngineOptions {
  /** From `buildHostExecutable`. */
  hostExecutablePath: string;
  /** Receives thumbnails. */
  temporaryDirectory: string;
  galleryDirectory: string;
  /** The most ranges to analyse at once. Defaults to the core count. */
  workerCount?: number;
}

interface Job {
  jobId: string;
  uri: string;
  outputPath?: string;
}

/** ffmpeg replaces the phone's codecs; the samples pass through the C++ core. */
export class FfmpegSilenceEngine implements SilenceEngine {
  private readonly runningJobs = new Map<string, ProcessGroup>();
  private readonly listeners = new Set<(event: JobProgress) => void>();

  private latestHeader?: { fileVersion: string; header: SourceHeader };

  constructor(private readonly options: FfmpegSilenceEngineOptions) {}

  probeVideo(uri: string): Promise<VideoProbe> {
    const job = { jobId: randomUUID(), uri };
    return this.runJob(job, 'SOURCE_DAMAGED', probeSource);
  }

  async extractThumbnail(uri: string): Promise<string> {
    const { temporaryDirectory } = this.options;
    const jobId = randomUUID();
    const outputPath = path.join(temporaryDirectory, `${jobId}.jpg`);
    await fs.mkdir(temporaryDirectory, { recursive: true });
    await this.runJob(
      { jobId, uri, outputPath },
      'DECODE_FAILED',
      (processes, source) => writeThumbnail(processes, source, outputPath),
    );
    return outputPath;
  }

  measureLoudness(request: LoudnessRequest): Promise<void> {
    return this.runJob(request, 'DECODE_FAILED', (processes, source) =>
      writeLoudness(
        processes,
        source,
        request,
        this.options.workerCount ?? os.availableParallelism(),
        this.createProgressReporter(request.jobId),
      ),
    );
  }

  renderVideo(request: RenderRequest): Promise<RenderResult> {
    return this.runJob(request, 'RENDER_FAILED', async (processes, source) => {
      // Rejects a source that was truncated after its import.
      await probeSource(processes, source);
      const reportProgress = this.createProgressReporter(request.jobId);
      return writeExport(processes, source, request, reportProgress);
    });
  }

  async cancelJob(jobId: string): Promise<void> {
    this.runningJobs.get(jobId)?.killProcesses(`Job ${jobId} was cancelled`);
    this.runningJobs.delete(jobId);
  }

  async saveToGallery(
    filePath: string,
    fileName: string,
  ): Promise<GalleryItem> {
    const { galleryDirectory } = this.options;
    try {
      const itemPath = await copyToGallery(
        filePath,
        galleryDirectory,
        fileName,
      );
      return { uri: pathToFileURL(itemPath).href, isInAlbum: true };
    } catch (error) {
      throw convertError(error, 'SAVE_FAILED');
    }
  }

  async isUriReadable(uri: string): Promise<boolean> {
    try {
      const filePath = fileURLToPath(uri);
      await fs.access(filePath, fs.constants.R_OK);
      return (await fs.stat(filePath)).isFile();
    } catch {
      return false;
    }
  }

  async prepareShareUri(galleryUri: string): Promise<string> {
    if (!(await this.isUriReadable(galleryUri))) {
      throw new AppError('EXPORT_MISSING', `Cannot read ${galleryUri}`);
    }
    return galleryUri;
  }

  /** A `file://` URI has no grant. */
  async releaseUriAccess(): Promise<void> {}

  onProgress(listener: (event: JobProgress) => void): Subscription {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  /** Settles only after the job's processes have exited. */
  private async runJob<Result>(
    { jobId, uri, outputPath }: Job,
    defaultCode: ErrorCode,
    operation: (
      processes: ProcessGroup,
      source: SourceHeader,
    ) => Promise<Result>,
  ): Promise<Result> {
    const processes = new ProcessGroup(this.options.hostExecutablePath);
    this.runningJobs.set(jobId, processes);
    try {
      await this.requireSource(uri);
      const source = await this.loadHeader(processes, fileURLToPath(uri));
      const result = await operation(processes, source);
      // Rejects if the job was cancelled after its last process had exited.
      await processes.waitForExit();
      return result;
    } catch (error) {
      if (outputPath) {
        await fs.rm(outputPath, { force: true });
      }
      if (!this.runningJobs.has(jobId)) {
        throw new AppError('CANCELLED', `Job ${jobId} was cancelled`);
      }
      await this.requireSource(uri);
      throw convertError(error, defaultCode);
    } finally {
      this.runningJobs.delete(jobId);
    }
  }

  /** Starting ffprobe takes about a tenth of a one-hour analysis. */
  private async loadHeader(
    processes: ProcessGroup,
    sourcePath: string,
  ): Promise<SourceHeader> {
    const { size, ctimeMs } = await fs.stat(sourcePath);
    const fileVersion = [size, ctimeMs, sourcePath].join();
    if (this.latestHeader?.fileVersion === fileVersion) {
      return this.latestHeader.header;
    }
    const header = await readSourceHeader(processes, sourcePath);
    this.latestHeader = { fileVersion, header };
    return header;
  }

  private async requireSource(uri: string): Promise<void> {
    if (!(await this.isUriReadable(uri))) {
      throw new AppError('SOURCE_MISSING', `Cannot read ${uri}`);
    }
  }

  private createProgressReporter(jobId: string): (progress: number) => void {
    let nextEventMs = 0;
    return progress => {
      if (performance.now() >= nextEventMs) {
        nextEventMs = performance.now() + PROGRESS_INTERVAL_MS;
        this.listeners.forEach(listener => listener({ jobId, progress }));
      }
    };
  }
}
