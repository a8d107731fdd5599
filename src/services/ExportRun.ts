import { AppError, getErrorCode } from '../domain/errors';
import {
  hasReusableRender,
  transitionJob,
  type ExportJob,
  type JobChanges,
} from '../domain/exportJob';
import { createGalleryFileName } from '../domain/fileNames';
import type { Project } from '../domain/project';
import type { ProjectEvent } from '../domain/projectTransitions';
import { getProject, replaceById } from '../domain/records';
import { createRenderPlan } from '../domain/renderPlan';
import { computeStats } from '../domain/segments';
import type { GalleryItem, RenderResult } from '../modules/SilenceEngine';
import type { AnalysisService } from './AnalysisService';
import { raceWithAbort, throwIfAborted } from './cancellation';
import { changeStatus } from './editTransactions';
import type { PermissionService } from './PermissionService';
import { runEngineJob } from './runEngineJob';
import type { ServiceContext } from './ServiceContext';
import type { SourceService } from './SourceService';

export interface ExportContext extends ServiceContext {
  analysis: AnalysisService;
  sources: SourceService;
  galleryAccess: PermissionService;
}

function getFinalEvent(job: ExportJob, project: Project): ProjectEvent {
  if (job.state !== 'done') {
    return job.state === 'cancelled' ? 'exportCancelled' : 'exportFailed';
  }
  return job.editRevision === project.editRevision
    ? 'exportSucceeded'
    : 'exportSucceededWithOlderEdit';
}

/** Takes one queued job to `done`, `failed` or `cancelled`. */
export class ExportRun {
  private readonly renderPath: string;

  constructor(
    private readonly context: ExportContext,
    private job: ExportJob,
    private readonly signal: AbortSignal,
    private readonly onProgress: (progress: number) => void,
  ) {
    this.renderPath = context.files.getRenderPath(job.id);
  }

  /** Rejects only if the outcome could not be stored. */
  async runJob(): Promise<ExportJob> {
    const { files, storage } = this.context;
    const outcome = await this.produceExport();
    const job = transitionJob(this.job, outcome);
    if (!hasReusableRender(job, this.getProject())) {
      await files.discardFiles([this.renderPath]);
    }
    await storage.commitOutcome(records => {
      const event = getFinalEvent(job, this.getProject());
      return {
        ...changeStatus(records, job.projectId, event),
        exportJobs: replaceById(records.exportJobs, job),
      };
    });
    return job;
  }

  /** Resolves with the job's final state. */
  private async produceExport(): Promise<JobChanges> {
    try {
      if (this.job.progress < 1) {
        const { width, height, sizeBytes } = await this.renderFile();
        // Set before the commit, so that a failed write keeps the file.
        this.job = {
          ...this.job,
          progress: 1,
          outputWidth: width,
          outputHeight: height,
          outputBytes: sizeBytes,
        };
      }
      await this.commitJob({ state: 'saving' });
      const { uri, isInAlbum } = await this.saveFile();
      return { state: 'done', outputUri: uri, isInAlbum };
    } catch (error) {
      const defaultCode =
        this.job.progress < 1 ? 'RENDER_FAILED' : 'SAVE_FAILED';
      const errorCode = getErrorCode(error, defaultCode);
      return errorCode === 'CANCELLED'
        ? { state: 'cancelled' }
        : { state: 'failed', errorCode };
    }
  }

  private async renderFile(): Promise<RenderResult> {
    const { analysis, engine, sources } = this.context;
    // The edit may have changed since the job was queued.
    const { project, settings, segments } = await raceWithAbort(
      analysis.loadEdit(this.job.projectId),
      this.signal,
    );
    const { keptMs } = computeStats(segments);
    if (keptMs === 0) {
      throw new AppError('NOTHING_KEPT', `Project ${project.id} has keptMs 0`);
    }
    await this.commitJob({
      state: 'rendering',
      editRevision: project.editRevision,
      outputDurationMs: keptMs,
    });
    const plan = createRenderPlan(project, this.job.aspect, keptMs);
    await this.requireFreeSpace(plan.requiredFreeBytes);

    const request = {
      segments,
      fadeMs: settings.fadeMs,
      crop: plan.crop,
      fps: project.fps,
      videoBitrate: plan.videoBitrate,
      outputPath: this.renderPath,
    };
    return sources.readSource(project, this.signal, uri =>
      runEngineJob(this.context, {
        outputPath: this.renderPath,
        signal: this.signal,
        defaultErrorCode: 'RENDER_FAILED',
        startJob: jobId => engine.renderVideo({ ...request, jobId, uri }),
        onProgress: this.onProgress,
      }),
    );
  }

  private async saveFile(): Promise<GalleryItem> {
    const { engine, galleryAccess } = this.context;
    throwIfAborted(this.signal);
    await galleryAccess.requireAccess();
    // The gallery receives a copy, which needs the file's size again.
    await this.requireFreeSpace(this.job.outputBytes);
    // The last cancellation point: the platforms cannot abort a gallery save.
    throwIfAborted(this.signal);
    const fileName = createGalleryFileName(this.getProject().name);
    return engine.saveToGallery(this.renderPath, fileName);
  }

  private async requireFreeSpace(requiredBytes: number): Promise<void> {
    const freeBytes = await this.context.fileSystem.getFreeBytes();
    if (freeBytes < requiredBytes) {
      throw new AppError(
        'NO_SPACE',
        `freeBytes ${freeBytes} is below requiredBytes ${requiredBytes}`,
      );
    }
  }

  private async commitJob(changes: JobChanges): Promise<void> {
    const job = transitionJob(this.job, changes);
    await this.context.storage.commit(records => ({
      exportJobs: replaceById(records.exportJobs, job),
    }));
    this.job = job;
  }

  private getProject(): Project {
    const records = this.context.storage.state.getState();
    return getProject(records, this.job.projectId);
  }
}
