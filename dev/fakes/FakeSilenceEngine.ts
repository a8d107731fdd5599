import { AppError, type ErrorCode } from '../../src/domain/errors';
import { computeStats } from '../../src/domain/segments';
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
import type { MemoryFileSystem } from './MemoryFileSystem';
import {
  createSyntheticLevels,
  type LoudnessProfile,
} from './syntheticLoudness';

export const FAKE_METHODS = [
  'probeVideo',
  'extractThumbnail',
  'measureLoudness',
  'renderVideo',
  'saveToGallery',
] as const;
export type FakeMethod = (typeof FAKE_METHODS)[number];

/** `hang` never settles, even after `cancelJob`. `generic` has no code. */
export type FakeFault = ErrorCode | 'generic' | 'hang';

const STEP_COUNT = 10;
/** Faults in jobs occur at 40%. */
const FAULT_STEP = 4;
const PLACEHOLDER_BYTES = new Uint8Array(1);

/** An engine with a fixed probe, synthetic loudness and timed progress. */
export class FakeSilenceEngine implements SilenceEngine {
  probe: VideoProbe = {
    durationMs: 120_000,
    width: 1920,
    height: 1080,
    fps: 60,
    hasAudio: true,
    videoBitrate: 8_000_000,
    videoCodec: 'h264',
  };
  loudnessProfile: LoudnessProfile = 'pauses';
  faults: Partial<Record<FakeMethod, FakeFault>> = {};
  /** The delay before each of a job's ten progress events. */
  stepDelayMs = 0;
  isInAlbum = true;

  readonly loudnessRequests: LoudnessRequest[] = [];
  readonly renderRequests: RenderRequest[] = [];
  readonly releasedUris: string[] = [];

  private readonly listeners = new Set<(event: JobProgress) => void>();
  private readonly cancelledJobIds = new Set<string>();

  constructor(private readonly fileSystem: MemoryFileSystem) {}

  async probeVideo(): Promise<VideoProbe> {
    await this.simulateFault('probeVideo');
    return this.probe;
  }

  async extractThumbnail(): Promise<string> {
    await this.simulateFault('extractThumbnail');
    return this.createFile('/tmp', 'thumbnail.jpg');
  }

  async measureLoudness(request: LoudnessRequest): Promise<void> {
    this.loudnessRequests.push(request);
    await this.simulateJob('measureLoudness', request);
    const levelsDb = createSyntheticLevels(
      this.loudnessProfile,
      request.durationMs,
    );
    this.fileSystem.files.set(
      request.outputPath,
      new Uint8Array(levelsDb.buffer),
    );
  }

  async renderVideo(request: RenderRequest): Promise<RenderResult> {
    this.renderRequests.push(request);
    await this.simulateJob('renderVideo', request);
    const { keptMs } = computeStats(request.segments);
    const sizeBytes = Math.round((request.videoBitrate * keptMs) / 8000);
    return {
      width: request.crop.width,
      height: request.crop.height,
      sizeBytes,
    };
  }

  async cancelJob(jobId: string): Promise<void> {
    this.cancelledJobIds.add(jobId);
  }

  async saveToGallery(path: string, fileName: string): Promise<GalleryItem> {
    await this.simulateFault('saveToGallery');
    const galleryPath = this.createFile(
      '/gallery',
      fileName,
      this.fileSystem.getBytes(path),
    );
    const uri = this.fileSystem.getFileUri(galleryPath);
    return { uri, isInAlbum: this.isInAlbum };
  }

  async isUriReadable(uri: string): Promise<boolean> {
    const paths = [...this.fileSystem.files.keys()];
    return paths.some(path => this.fileSystem.getFileUri(path) === uri);
  }

  async prepareShareUri(galleryUri: string): Promise<string> {
    return galleryUri;
  }

  async releaseUriAccess(uri: string): Promise<void> {
    this.releasedUris.push(uri);
  }

  onProgress(listener: (event: JobProgress) => void): Subscription {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  emitProgress(event: JobProgress): void {
    this.listeners.forEach(listener => listener(event));
  }

  private createFile(
    directory: string,
    name: string,
    bytes: Uint8Array = PLACEHOLDER_BYTES,
  ): string {
    const path = `${directory}/${crypto.randomUUID()}/${name}`;
    this.fileSystem.files.set(path, bytes);
    return path;
  }

  private async simulateFault(method: FakeMethod): Promise<void> {
    const fault = this.faults[method];
    if (fault === 'hang') {
      await new Promise(() => {});
    } else if (fault === 'generic') {
      throw new Error(`Simulated failure of ${method}`);
    } else if (fault) {
      throw new AppError(fault, `Simulated failure of ${method}`);
    }
  }

  private async simulateJob(
    method: FakeMethod,
    { jobId, uri, outputPath }: LoudnessRequest | RenderRequest,
  ): Promise<void> {
    this.fileSystem.files.set(outputPath, PLACEHOLDER_BYTES);
    try {
      for (let step = 1; step <= STEP_COUNT; step++) {
        await new Promise(resolve => setTimeout(resolve, this.stepDelayMs));
        if (this.cancelledJobIds.has(jobId)) {
          throw new AppError('CANCELLED', `Job ${jobId} was cancelled`);
        }
        if (!(await this.isUriReadable(uri))) {
          throw new AppError('SOURCE_MISSING', `${uri} is not readable`);
        }
        this.emitProgress({ jobId, progress: step / STEP_COUNT });
        if (step === FAULT_STEP) {
          await this.simulateFault(method);
        }
      }
    } catch (error) {
      this.fileSystem.files.delete(outputPath);
      throw error;
    }
  }
}
