import { createStore } from 'zustand/vanilla';
import type { Aspect } from '../domain/crop';
import { AppError } from '../domain/errors';
import {
  createExportJob,
  hasReusableRender,
  transitionJob,
  type ExportJob,
} from '../domain/exportJob';
import { isExportable, type Project } from '../domain/project';
import { findByProjectId, getProject } from '../domain/records';
import { changeStatus } from './editTransactions';
import { ExportRun, type ExportContext } from './ExportRun';

interface ExportState {
  /** The running render's progress, from 0 to 1. */
  progress: number;
}

interface ActiveExport {
  projectId: string;
  abortController: AbortController;
  completion: Promise<ExportJob>;
}

/** Queues export jobs, and runs at most one. */
export class ExportService {
  readonly state = createStore<ExportState>(() => ({ progress: 0 }));

  private activeExport: ActiveExport | null = null;

  constructor(private readonly context: ExportContext) {}

  /**
   * Resolves with the job once it is done, failed or cancelled. Rejects if the
   * job cannot start or its outcome cannot be stored.
   */
  startExport(projectId: string, aspect: Aspect): Promise<ExportJob> {
    return this.runExclusively(projectId, async () =>
      this.createJob(this.getProject(projectId), aspect),
    );
  }

  /** Repeats the project's latest job, saving only if its render is usable. */
  retryExport(projectId: string): Promise<ExportJob> {
    const { fileSystem, files, storage } = this.context;
    return this.runExclusively(projectId, async () => {
      const project = this.getProject(projectId);
      const { exportJobs } = storage.state.getState();
      const job = findByProjectId(exportJobs, projectId);
      if (job?.state !== 'failed') {
        throw new AppError(
          'INVALID_ARGUMENT',
          `The latest job of project ${projectId} has not failed`,
        );
      }
      const isReusable =
        hasReusableRender(job, project) &&
        (await fileSystem.hasFile(files.getRenderPath(job.id)));
      return isReusable
        ? transitionJob(job, { state: 'queued' })
        : this.createJob(project, job.aspect);
    });
  }

  /** Resolves once the project's running export has ended. Never rejects. */
  async cancelExport(projectId: string): Promise<void> {
    if (this.activeExport?.projectId === projectId) {
      const { abortController, completion } = this.activeExport;
      abortController.abort();
      await Promise.allSettled([completion]);
    }
  }

  private getProject(projectId: string): Project {
    return getProject(this.context.storage.state.getState(), projectId);
  }

  private createJob(project: Project, aspect: Aspect): ExportJob {
    if (!isExportable(project)) {
      throw project.editSummary
        ? new AppError('NOTHING_KEPT', `Project ${project.id} has keptMs 0`)
        : new AppError(
            'INVALID_ARGUMENT',
            `Project ${project.id} is not analysed`,
          );
    }
    const id = this.context.generateId();
    return createExportJob(id, project, aspect, new Date().toISOString());
  }

  private async runExclusively(
    projectId: string,
    prepareJob: () => Promise<ExportJob>,
  ): Promise<ExportJob> {
    if (this.activeExport?.projectId === projectId) {
      // A repeated tap joins the running export.
      return this.activeExport.completion;
    }
    if (this.activeExport) {
      throw new AppError(
        'EXPORT_RUNNING',
        `Project ${this.activeExport.projectId} is being exported`,
      );
    }
    const abortController = new AbortController();
    const completion = prepareJob()
      .then(job => this.runJob(job, abortController.signal))
      .finally(() => {
        this.activeExport = null;
      });
    this.activeExport = { projectId, abortController, completion };
    return completion;
  }

  private async runJob(
    job: ExportJob,
    signal: AbortSignal,
  ): Promise<ExportJob> {
    this.state.setState({ progress: job.progress });
    await this.queueJob(job);
    const run = new ExportRun(this.context, job, signal, progress =>
      this.state.setState({ progress }),
    );
    return run.runJob();
  }

  /** Replaces the project's failed and cancelled jobs, and deletes their files. */
  private async queueJob(job: ExportJob): Promise<void> {
    const { files, storage } = this.context;
    const isReplaced = (other: ExportJob): boolean =>
      other.projectId === job.projectId && other.state !== 'done';
    const obsoletePaths = storage.state
      .getState()
      .exportJobs.filter(other => isReplaced(other) && other.id !== job.id)
      .map(other => files.getRenderPath(other.id));

    await storage.commit(records => ({
      ...changeStatus(records, job.projectId, 'exportStarted'),
      exportJobs: [
        job,
        ...records.exportJobs.filter(other => !isReplaced(other)),
      ],
    }));
    await files.discardFiles(obsoletePaths);
  }
}
