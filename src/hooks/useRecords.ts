import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '../context/ServicesContext';
import { isJobUnfinished, type ExportJob } from '../domain/exportJob';
import type { Project } from '../domain/project';
import type { Records } from '../domain/records';

/** Re-renders when the selection changes, compared one level deep. */
export function useRecords<Selection>(
  selector: (records: Records) => Selection,
): Selection {
  return useStore(useServices().storage.state, useShallow(selector));
}

export function useProject(projectId: string | undefined): Project | undefined {
  return useRecords(records =>
    records.projects.find(project => project.id === projectId),
  );
}

export function useRunningJob(): ExportJob | undefined {
  return useRecords(records => records.exportJobs.find(isJobUnfinished));
}
