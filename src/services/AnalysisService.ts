import { z } from 'zod';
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
  projectSettingsSchema,
  removeForcedKeepRange,
  type EditSettings,
  type ProjectSettings,
} from '../domain/settings';
import type { TimeRange } from '../domain/timeRange';
import { throwIfAborted } from './cancellation';
import { calibrateEdit, changeEdit, changeStatus } from './editTransactions';
import type { LoudnessService } from './LoudnessService';
import type { ProjectTaskQueue } from './ProjectTaskQueue';
import type { ServiceContext } from './ServiceContext';
import type { Changes } from './storage/StorageService';

function parseSettings(settings: ProjectSettings): ProjectSettings {
  const result = projectSettingsSchema.safeParse(settings);
  if (!result.success) {
    throw new AppError('INVALID_ARGUMENT', z.prettifyError(result.error));
  }
  return result.data;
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

  /** Recomputes the segments only if the stored ones are unreadable. */
  async loadSegments(projectId: string): Promise<Segment[]> {
    const { storage } = this.context;
    const { editSummary, durationMs } = this.getProject(projectId);
    if (!editSummary) {
      return createUncutSegments(durationMs);
    }
    const segments = await storage.readSegments(projectId);
    if (coversDuration(segments, durationMs)) {
      return segments;
    }
    const loudness = await this.loadLoudness(projectId);
    return computeSegments(
      loudness,
      getSettings(storage.state.getState(), projectId),
    );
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
        const settings = parseSettings({
          ...previous,
          ...getChanges(previous, project),
        });
        return loudness
          ? changeEdit(records, settings, loudness)
          : { settings: upsertByProjectId(records.settings, settings) };
      });
    });
  }
}
