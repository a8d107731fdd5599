import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Footnote } from '../../components/Footnote';
import { Icon } from '../../components/Icon';
import { Message } from '../../components/Message';
import { OpenSettingsButton } from '../../components/OpenSettingsButton';
import { RunningExportBanner } from '../../components/RunningExportBanner';
import { ScreenFooter } from '../../components/Screen';
import { hasReusableRender, type ExportJob } from '../../domain/exportJob';
import type { Project } from '../../domain/project';
import { OutputPreview } from './OutputPreview';

interface ExportFailureProps {
  project: Project;
  job: ExportJob;
  onRetry(): void;
  onChangeOptions(): void;
}

export function ExportFailure({
  project,
  job,
  onRetry,
  onChangeOptions,
}: ExportFailureProps): ReactElement {
  const { t } = useTranslation();
  const errorCode = job.errorCode ?? 'UNEXPECTED';
  const isRendered = hasReusableRender(job, project);
  return (
    <>
      <RunningExportBanner />
      <OutputPreview
        project={project}
        job={job}
        overlay={<Icon name="alert-circle" color="removed" size={52} />}
      >
        <Message
          title={t(isRendered ? 'export.saveFailed' : 'export.failed')}
          detail={t(`errors.${errorCode}`)}
        />
      </OutputPreview>
      <ScreenFooter>
        {isRendered && (
          <Footnote icon="checkmark-circle" text={t('export.renderKept')} />
        )}
        <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
        {errorCode === 'PERMISSION_DENIED' && (
          <OpenSettingsButton variant="secondary" />
        )}
        <Button
          size="small"
          variant="link"
          label={t('export.changeOptions')}
          onPress={onChangeOptions}
        />
      </ScreenFooter>
    </>
  );
}
