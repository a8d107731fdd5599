import type { Project } from '../domain/project';
import { findProject, omitByProjectId, type Records } from '../domain/records';
import type { ExportService } from './ExportService';
import type { ProjectTaskQueue } from './ProjectTaskQueue';
import type { ServiceContext } from './ServiceContext';
import type { SourceService } from './SourceService';

function omitProject(records: Records, projectId: string): Partial<Records> {
  return {
    projects: records.projects.filter(project => project.id !== projectId),
    settings: omitByProjectId(records.settings, projectId),
    calibrations: omitByProjectId(records.calibrations, projectId),
    loudnessCaches: omitByProjectId(records.loudnessCaches, projectId),
    exportJobs: omitByProjectId(records.exportJobs, projectId),
  };
}

export class ProjectService {
  constructor(
    private readonly context: ServiceContext,
    private readonly exports: ExportService,
    private readonly sources: SourceService,
    private readonly tasks: ProjectTaskQueue,
  ) {}

  /**
   * Cancels the project's work, then deletes its records and app-owned files.
   * The original and the exports in the gallery are not touched.
   */
  async deleteProject(projectId: string): Promise<void> {
    const { files, storage } = this.context;
    this.tasks.abortTasks(projectId);
    await this.tasks.runTask(projectId, async () => {
      // An export that starts after this finds no project before it renders.
      await this.exports.cancelExport(projectId);
      const records = storage.state.getState();
      const project = findProject(records, projectId);
      if (!project) {
        return;
      }
      // Records go first, so that a failed write leaves the project whole.
      await storage.commit(latest => omitProject(latest, projectId));
      await Promise.allSettled([
        storage.deleteSegments([projectId]),
        this.sources.releaseSource(project.sourceUri),
        files.discardFiles(this.getDerivedPaths(records, project)),
      ]);
    });
  }

  private getDerivedPaths(records: Records, project: Project): string[] {
    const { files } = this.context;
    const { id, thumbnailUri } = project;
    return [
      ...(thumbnailUri ? [files.getDataPath(thumbnailUri)] : []),
      ...records.loudnessCaches
        .filter(cache => cache.projectId === id)
        .map(cache => files.getCachePath(cache.fileUri)),
      ...records.exportJobs
        .filter(job => job.projectId === id)
        .map(job => files.getRenderPath(job.id)),
    ];
  }
}
