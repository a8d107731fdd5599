import { AppError } from '../domain/errors';
import type { Loudness } from '../domain/loudness';
import type { Project } from '../domain/project';
import {
  getProject,
  getSettings,
  upsertByProjectId,
  type Records,
} from '../domain/records';
import {
  computeSegments,
  coversDuration,
  createUncutSegments,
  type Segment,
} from '../domain/segments';
import {
  addForcedKeepRange,
  removeForcedKeepRange,
  type EditSettings,
} from '../domain/settings';
import type { TimeRange } from '../domain/timeRange';
import { throwIfAborted } from './cancellation';
import { calibrateEdit, changeEdit, changeStatus } from './editTransactions';
import type { LoudnessService } from './LoudnessService';
import type { ProjectTaskQueue } from './ProjectTaskQueue';
import type { ServiceContext } from './ServiceContext';
import type { Changes } from './storage/StorageService';

/** The state of one project at one `editRevision`. */
export interface Edit {
  project: Project;
  settings: EditSettings;
  segments: Segment[];
}

/** Keeps each project's settings, calibration and segments consistent. */
export class AnalysisService {
  constructor(
    private readonly context: ServiceContext,
    private readonly loudness: LoudnessService,
    private readonly tasks: ProjectTaskQueue,
  ) {}

  /** The one-tap path. Calibrates only if the project never was. */
  removeSilence(projectId: string): Promise<void> {
    return this.analyzeProject(projectId, (records, loudness) => {
      const settings = getSettings(records, projectId);
      return settings.calibrated
        ? changeEdit(records, settings, loudness)
        : calibrateEdit(records, projectId, loudness);
    });
  }

  calibrateThreshold(projectId: string): Promise<void> {
    return this.analyzeProject(projectId, (records, loudness) =>
      calibrateEdit(records, projectId, loudness),
    );
  }

  cancelAnalysis(projectId: string): void {
    this.tasks.abortTasks(projectId);
  }

  updateSettings(
    projectId: string,
    changes: Partial<EditSettings>,
  ): Promise<void> {
    return this.changeSettings(projectId, () => changes);
  }

  keepCut(projectId: string, cut: TimeRange): Promise<void> {
    return this.changeSettings(projectId, (settings, { durationMs }) => ({
      forcedKeepRanges: addForcedKeepRange(settings, cut, durationMs),
    }));
  }

  restoreCut(projectId: string, forcedKeepRange: TimeRange): Promise<void> {
    return this.changeSettings(projectId, settings => ({
      forcedKeepRanges: removeForcedKeepRange(settings, forcedKeepRange),
    }));
  }

  /** Rebuilds a missing or truncated loudness file, and changes no segment. */
  loadLoudness(projectId: string): Promise<Loudness> {
    return this.tasks.runTask(projectId, signal =>
      this.loudness.loadLoudness(this.getProject(projectId), signal),
    );
  }

  /** Waits for the project's other tasks only if it must recompute. */
  async loadSegments(projectId: string): Promise<Segment[]> {
    const segments = await this.readSegments(this.getProject(projectId));
    return segments ?? (await this.loadEdit(projectId)).segments;
  }

  /**
   * Includes every change requested so far. Recomputes the segments only if
   * the stored ones are unreadable.
   */
  loadEdit(projectId: string): Promise<Edit> {
    return this.tasks.runTask(projectId, async signal => {
      const records = this.context.storage.state.getState();
      const project = getProject(records, projectId);
      const settings = getSettings(records, projectId);
      const segments =
        (await this.readSegments(project)) ??
        computeSegments(
          await this.loudness.loadLoudness(project, signal),
          settings,
        );
      return { project, settings, segments };
    });
  }

  /** Resolves with null if the stored segments are unreadable or damaged. */
  private async readSegments(project: Project): Promise<Segment[] | null> {
    if (!project.editSummary) {
      return createUncutSegments(project.durationMs);
    }
    const segments = await this.context.storage.readSegments(project.id);
    return coversDuration(segments, project.durationMs) ? segments : null;
  }

  private getProject(projectId: string): Project {
    return getProject(this.context.storage.state.getState(), projectId);
  }

  private analyzeProject(
    projectId: string,
    applyLoudness: (records: Records, loudness: Loudness) => Changes,
  ): Promise<void> {
    const { storage } = this.context;
    return this.tasks.runTask(projectId, async signal => {
      throwIfAborted(signal);
      const project = this.getProject(projectId);
      if (!project.hasAudio) {
        throw new AppError('NO_AUDIO', `Project ${projectId} has no audio`);
      }
      const isFirstAnalysis = project.editSummary === null;
      if (isFirstAnalysis) {
        await storage.commit(records =>
          changeStatus(records, projectId, 'analysisStarted'),
        );
      }
      try {
        const loudness = await this.loudness.loadLoudness(project, signal);
        throwIfAborted(signal);
        await storage.commit(records => applyLoudness(records, loudness));
      } catch (error) {
        if (isFirstAnalysis) {
          await storage.commitOutcome(records =>
            changeStatus(records, projectId, 'analysisAborted'),
          );
        }
        throw error;
      }
    });
  }

  private changeSettings(
    projectId: string,
    getChanges: (
      settings: EditSettings,
      project: Project,
    ) => Partial<EditSettings>,
  ): Promise<void> {
    return this.tasks.runTask(projectId, async signal => {
      const project = this.getProject(projectId);
      const loudness =
        project.editSummary &&
        (await this.loudness.loadLoudness(project, signal));
      await this.context.storage.commit(records => {
        const previous = getSettings(records, projectId);
        const settings = { ...previous, ...getChanges(previous, project) };
        return loudness
          ? changeEdit(records, settings, loudness)
          : { settings: upsertByProjectId(records.settings, settings) };
      });
    });
  }
}
