import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ProgressSheet } from '../../components/ProgressSheet';
import { useServices } from '../../context/ServicesContext';
import type { Project } from '../../domain/project';
import { formatDuration } from '../../utils/format';

export function AnalysisSheet({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const { analysis, loudness } = useServices();
  const progress = useStore(
    loudness.state,
    state => state.progressByProjectId[project.id] ?? 0,
  );
  return (
    <ProgressSheet
      title={t('editor.analysisTitle')}
      detail={t('editor.analysisDetail', {
        duration: formatDuration(project.durationMs),
      })}
      progress={progress}
      onCancel={() => analysis.cancelAnalysis(project.id)}
    />
  );
}
