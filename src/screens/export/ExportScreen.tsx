import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DoubleTapGuard } from '../../components/DoubleTapGuard';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useServices } from '../../context/ServicesContext';
import { isJobUnfinished, isSavedExport } from '../../domain/exportJob';
import { findByProjectId, getPreferences } from '../../domain/records';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useProject, useRecords } from '../../hooks/useRecords';
import type { RouteProps } from '../../navigation/routes';
import { ExportFailure } from './ExportFailure';
import { ExportOptions } from './ExportOptions';
import { ExportProgress } from './ExportProgress';
import { ExportSuccess } from './ExportSuccess';

export function ExportScreen({
  route,
  navigation,
}: RouteProps<'Export'>): ReactElement {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const { exports: exportService } = useServices();
  const runAction = useActionRunner();
  const project = useProject(projectId);
  const defaultAspect = useRecords(
    records => getPreferences(records).defaultAspect,
  );
  const latestJob = useRecords(records =>
    findByProjectId(records.exportJobs, projectId),
  );
  // A job that ended before this screen opened is shown only if it failed.
  const [hiddenJobId, setHiddenJobId] = useState(() =>
    project?.status === 'exporting' || project?.status === 'failed'
      ? undefined
      : latestJob?.id,
  );
  const job = latestJob?.id === hiddenJobId ? undefined : latestJob;
  const phase = job && isJobUnfinished(job) ? 'running' : job?.state;

  function renderContent(): ReactElement | null {
    if (!project) {
      return null;
    }
    if (job && phase === 'running') {
      return <ExportProgress project={project} job={job} />;
    }
    if (job && isSavedExport(job)) {
      return (
        <ExportSuccess
          project={project}
          savedExport={job}
          onDone={() => navigation.popToTop()}
        />
      );
    }
    if (job?.state === 'failed') {
      return (
        <ExportFailure
          project={project}
          job={job}
          onRetry={() => runAction(exportService.retryExport(projectId))}
          onChangeOptions={() => setHiddenJobId(job.id)}
        />
      );
    }
    const isRepeat = latestJob && latestJob.state !== 'done';
    return (
      <ExportOptions
        project={project}
        initialAspect={isRepeat ? latestJob.aspect : defaultAspect}
        onStart={aspect =>
          runAction(exportService.startExport(projectId, aspect))
        }
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('export.title')} />
      <DoubleTapGuard key={phase} style={styles.content}>
        {renderContent()}
      </DoubleTapGuard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
