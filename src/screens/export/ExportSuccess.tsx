import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Message } from '../../components/Message';
import { SavedExportToast } from '../../components/SavedExportToast';
import { ScreenFooter } from '../../components/Screen';
import type { SavedExport } from '../../domain/exportJob';
import type { Project } from '../../domain/project';
import { formatDuration, formatExportSummary } from '../../utils/format';
import { OutputPreview } from './OutputPreview';

/** Less than this would be shown as "0:00 of silence gone". */
const MIN_REMOVED_MS = 500;

interface ExportSuccessProps {
  project: Project;
  savedExport: SavedExport;
  onDone(): void;
}

export function ExportSuccess({
  project,
  savedExport,
  onDone,
}: ExportSuccessProps): ReactElement {
  const { t } = useTranslation();
  const removedMs = project.durationMs - savedExport.outputDurationMs;
  const title =
    removedMs >= MIN_REMOVED_MS
      ? t('export.silenceGone', { duration: formatDuration(removedMs) })
      : t('export.complete');
  return (
    <>
      <OutputPreview project={project} job={savedExport}>
        <Message title={title} detail={formatExportSummary(savedExport)} />
      </OutputPreview>
      <ScreenFooter>
        <SavedExportToast savedExport={savedExport} />
        <Button variant="secondary" label={t('common.done')} onPress={onDone} />
      </ScreenFooter>
    </>
  );
}
