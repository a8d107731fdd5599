import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { hasLittleContrast } from '../../domain/calibration';
import { findByProjectId } from '../../domain/records';
import { useRecords } from '../../hooks/useRecords';
import { useEdit } from './EditProvider';

interface EditNoticeProps {
  projectId: string;
}

/** Explains a result that the user should correct with the slider. */
export function EditNotice({
  projectId,
}: EditNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { stats, storedSettings } = useEdit();
  const calibration = useRecords(records =>
    findByProjectId(records.calibrations, projectId),
  );
  // The advice to adjust the slider lasts until the user has done so.
  const contrastAdvice =
    calibration &&
    hasLittleContrast(calibration) &&
    calibration.suggestedDb === storedSettings.thresholdDb
      ? t('editor.littleContrast')
      : undefined;

  if (stats?.keptMs === 0) {
    return (
      <Notice
        tone="error"
        icon="alert-circle-outline"
        title={t('errors.NOTHING_KEPT')}
        detail={contrastAdvice}
      />
    );
  }
  if (contrastAdvice) {
    return (
      <Notice tone="warning" icon="options-outline" title={contrastAdvice} />
    );
  }
  if (stats?.cutCount === 0) {
    return (
      <Notice
        tone="accent"
        icon="information-circle-outline"
        title={t('editor.noCut')}
      />
    );
  }
  return null;
}
