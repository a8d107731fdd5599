import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import type { Project } from '../domain/project';
import { useRefreshOnReturn } from './useRefreshOnReturn';

export function useIsSourceMissing(project: Project): boolean {
  const { sources } = useServices();
  useRefreshOnReturn(
    useCallback(() => sources.checkSource(project), [sources, project]),
  );
  return useStore(
    sources.state,
    state => state.isMissingByProjectId[project.id] ?? false,
  );
}
