import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { createStore, useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import type { Project } from '../../domain/project';
import { getSettings } from '../../domain/records';
import {
  computeSegments,
  computeStats,
  type Segment,
  type SegmentStats,
} from '../../domain/segments';
import type { EditSettings } from '../../domain/settings';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useRecords } from '../../hooks/useRecords';
import type { PlaybackController } from '../../services/playback/PlaybackController';
import type { Analysis } from './useAnalysis';

export interface Edit {
  storedSettings: EditSettings;
  /** The stored settings, plus the value of a slider that is being dragged. */
  settings: EditSettings;
  /** Empty until the project is analysed. */
  segments: Segment[];
  /** Null until the project is analysed. */
  stats: SegmentStats | null;
  /** Shows `changes` without storing them. */
  previewSettings(changes: Partial<EditSettings>): void;
  /** Resolves with false, and shows the stored values again, on failure. */
  saveSettings(changes: Partial<EditSettings>): Promise<boolean>;
}

type Draft = Partial<EditSettings> | null;

interface EditProviderProps {
  project: Project;
  analysis: Analysis;
  playback: PlaybackController;
  children: ReactNode;
}

const EditContext = createContext<Edit | null>(null);

/**
 * Reads the stored segments while the loudness is being rebuilt or cannot be
 * loaded. With a valid cache, computing them is faster than validating them.
 */
function useStoredSegments(
  project: Project,
  { loudness, failureCode }: Analysis,
): Segment[] {
  const { storage, loudness: loudnessService } = useServices();
  const projectId = project.id;
  const isRebuilding = useStore(
    loudnessService.state,
    state => state.progressByProjectId[projectId] !== undefined,
  );
  const isNeeded =
    project.editSummary !== null &&
    loudness === null &&
    (isRebuilding || failureCode !== null);
  const [segments, setSegments] = useState<Segment[]>([]);
  useEffect(() => {
    if (isNeeded) {
      storage.readSegments(projectId).then(setSegments);
    }
  }, [storage, projectId, isNeeded]);
  return segments;
}

/** A slider step renders only the descendants that call `useEdit`. */
export function EditProvider({
  project,
  analysis,
  playback,
  children,
}: EditProviderProps): ReactElement {
  const services = useServices();
  const { loudness } = analysis;
  const runAction = useActionRunner();
  const storedSettings = useRecords(records =>
    getSettings(records, project.id),
  );
  // A store renders in the frame of the slider's event; React state, in the next.
  const [draftStore] = useState(() => createStore<Draft>(() => null));
  const draft = useStore(draftStore);
  const setDraft = (changes: Draft): void => draftStore.setState(changes, true);
  const settings = useMemo(
    () => ({ ...storedSettings, ...draft }),
    [storedSettings, draft],
  );
  const storedSegments = useStoredSegments(project, analysis);
  const segments = useMemo(
    () => (loudness ? computeSegments(loudness, settings) : storedSegments),
    [loudness, settings, storedSegments],
  );
  useEffect(() => playback.setSegments(segments), [playback, segments]);

  async function saveSettings(
    changes: Partial<EditSettings>,
  ): Promise<boolean> {
    setDraft(changes);
    const isSaved = await runAction(
      services.analysis.updateSettings(project.id, changes),
    );
    // A drag that began during the write keeps its draft.
    if (draftStore.getState() === changes) {
      setDraft(null);
    }
    return isSaved;
  }

  const edit = {
    storedSettings,
    settings,
    segments,
    stats: loudness ? computeStats(segments) : project.editSummary,
    previewSettings: setDraft,
    saveSettings,
  };
  return <EditContext value={edit}>{children}</EditContext>;
}

export function useEdit(): Edit {
  const edit = useContext(EditContext);
  if (!edit) {
    throw new Error('useEdit was called outside EditProvider');
  }
  return edit;
}
