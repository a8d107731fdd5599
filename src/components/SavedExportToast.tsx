import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GALLERY_LOCATION } from '../constants/app';
import type { SavedExport } from '../domain/exportJob';
import { SavedExportActions } from './SavedExportActions';
import { ToastPill } from './ToastPill';

interface SavedExportToastProps {
  savedExport: SavedExport;
  onPlay?(): void;
}

export function SavedExportToast(props: SavedExportToastProps): ReactElement {
  const { t } = useTranslation();
  const message = props.savedExport.isInAlbum
    ? t('export.saved', { location: GALLERY_LOCATION })
    : t('export.savedWithoutAlbum');
  return (
    <ToastPill message={message} actions={<SavedExportActions {...props} />} />
  );
}
