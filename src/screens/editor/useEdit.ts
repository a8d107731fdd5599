import { useEffect, useMemo, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { Loudness } from '../../domain/loudness';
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

export interface Edit {
  storedSettings: EditSettings;
  /** The stored settings, plus the value of a slider that is being dragged. */
  settings: EditSettings;
  /** Empty until the project is analysed. */
  segments: Segment[];
  stats: SegmentStats | null;
  /** Shows `changes` without storing them. */
  previewSettings(changes: Partial<EditSettings>): void;
  /** Resolves with false, and shows the stored values again, on failure. */
  saveSettings(changes: Partial<EditSettings>): Promise<boolean>;
}

/** Reads the stored segments, which stand in while the loudness is absent. */
function useStoredSegments(projectId: string, isNeeded: boolean): Segment[] {
  const { storage } = useServices();
  const [segments, setSegments] = useState<Segment[]>([]);
  useEffect(() => {
    if (isNeeded) {
      storage.readSegments(projectId).then(setSegments);
    }
  }, [storage, projectId, isNeeded]);
  return segments;
}

export function useEdit(project: Project, loudness: Loudness | null): Edit {
  const { analysis } = useServices();
  const runAction = useActionRunner();
  const storedSettings = useRecords(records =>
    getSettings(records, project.id),
  );
  const [draft, setDraft] = useState<Partial<EditSettings> | null>(null);
  const settings = useMemo(
    () => ({ ...storedSettings, ...draft }),
    [storedSettings, draft],
  );
  const storedSegments = useStoredSegments(
    project.id,
    project.editSummary !== null && loudness === null,
  );
  const segments = useMemo(
    () => (loudness ? computeSegments(loudness, settings) : storedSegments),
    [loudness, settings, storedSegments],
  );

  async function saveSettings(
    changes: Partial<EditSettings>,
  ): Promise<boolean> {
    setDraft(changes);
    const isSaved = await runAction(
      analysis.updateSettings(project.id, changes),
    );
    // A drag that began during the write keeps its draft.
    setDraft(latest => (latest === changes ? null : latest));
    return isSaved;
  }

  return {
    storedSettings,
    settings,
    segments,
    stats: loudness ? computeStats(segments) : project.editSummary,
    previewSettings: setDraft,
    saveSettings,
  };
}
