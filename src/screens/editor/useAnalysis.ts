import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { getErrorCode, type ErrorCode } from '../../domain/errors';
import type { Loudness } from '../../domain/loudness';
import type { Project } from '../../domain/project';
import { useErrorToast } from '../../hooks/useActionRunner';

export interface Analysis {
  /** Null until the project is analysed and its cache is read or rebuilt. */
  loudness: Loudness | null;
  /** Why the latest attempt to obtain the loudness ended without it. */
  failureCode: ErrorCode | null;
  /** Resolves with true if the silence was removed. */
  removeSilence(): Promise<boolean>;
  calibrateThreshold(): Promise<boolean>;
}

export function useAnalysis(
  project: Project,
  isSourceMissing: boolean,
): Analysis {
  const { analysis } = useServices();
  const showErrorToast = useErrorToast();
  const [loudness, setLoudness] = useState<Loudness | null>(null);
  const [failureCode, setFailureCode] = useState<ErrorCode | null>(null);
  const projectId = project.id;
  const isAnalyzed = project.editSummary !== null;

  const loadLoudnessAfter = useCallback(
    async (action?: Promise<void>): Promise<boolean> => {
      setFailureCode(null);
      try {
        await action;
        setLoudness(await analysis.loadLoudness(projectId));
        return true;
      } catch (error) {
        const code = getErrorCode(error);
        if (code === 'STORAGE_FAILED') {
          showErrorToast(code);
        }
        setFailureCode(code);
        return false;
      }
    },
    [analysis, projectId, showErrorToast],
  );

  // Runs again when the source returns, since a rebuild may have needed it.
  useEffect(() => {
    setFailureCode(null);
    if (isAnalyzed) {
      loadLoudnessAfter();
    }
  }, [isAnalyzed, isSourceMissing, loadLoudnessAfter]);

  return {
    loudness,
    failureCode,
    removeSilence: () => loadLoudnessAfter(analysis.removeSilence(projectId)),
    calibrateThreshold: () =>
      loadLoudnessAfter(analysis.calibrateThreshold(projectId)),
  };
}
