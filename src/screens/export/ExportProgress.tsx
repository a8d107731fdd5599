import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Footnote } from '../../components/Footnote';
import { ScreenFooter } from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import type { ExportJob } from '../../domain/exportJob';
import type { Project } from '../../domain/project';
import { formatPercent, getPercent } from '../../utils/format';
import { OutputPreview } from './OutputPreview';
import { useRemainingMs } from './useRemainingMs';

/** Longer times are shown in minutes. */
const MAX_SECONDS_SHOWN = 90;

function describeRemainingTime(
  remainingMs: number | null,
  t: TFunction,
): string {
  if (remainingMs === null) {
    return t('export.estimating');
  }
  const seconds = Math.max(1, Math.round(remainingMs / 1000));
  return seconds <= MAX_SECONDS_SHOWN
    ? t('export.secondsLeft', { count: seconds })
    : t('export.minutesLeft', { count: Math.round(seconds / 60) });
}

interface ExportProgressProps {
  project: Project;
  job: ExportJob;
}

export function ExportProgress({
  project,
  job,
}: ExportProgressProps): ReactElement {
  const { t } = useTranslation();
  const { exports: exportService } = useServices();
  const renderProgress = useStore(exportService.state, state => state.progress);
  const remainingMs = useRemainingMs();
  const isSaving = job.state === 'saving';
  const progress = isSaving ? 1 : renderProgress;
  const statusText = isSaving
    ? t('export.saving')
    : describeRemainingTime(remainingMs, t);

  return (
    <>
      <OutputPreview project={project} job={job} progress={progress}>
        <View
          accessible
          role="progressbar"
          aria-label={statusText}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={getPercent(progress)}
        >
          <AppText variant="display" isCentered isNumeric>
            {formatPercent(progress)}
          </AppText>
          <AppText color="textMuted" isCentered>
            {statusText}
          </AppText>
        </View>
      </OutputPreview>
      <ScreenFooter>
        <Footnote
          icon="information-circle-outline"
          text={t('export.keepOpen')}
        />
        <Button
          variant="secondary"
          label={t('common.cancel')}
          disabled={isSaving}
          onPress={() => exportService.cancelExport(project.id)}
        />
      </ScreenFooter>
    </>
  );
}
