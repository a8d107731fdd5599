import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import type { SavedExport } from '../domain/exportJob';
import { useActionRunner } from '../hooks/useActionRunner';
import { useShareExport } from '../hooks/useShareExport';
import { Button } from './Button';
import { Row } from './Row';

interface SavedExportActionsProps {
  savedExport: SavedExport;
  /** Called just before the Player opens. */
  onPlay?(): void;
}

export function SavedExportActions({
  savedExport,
  onPlay,
}: SavedExportActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { gallery } = useServices();
  const runAction = useActionRunner();
  const { shareExport, isSharing } = useShareExport(savedExport);

  async function openPlayer(): Promise<void> {
    if (await runAction(gallery.requireExport(savedExport))) {
      onPlay?.();
      navigation.navigate('Player', { savedExport });
    }
  }

  return (
    <Row gap={6}>
      <Button
        size="small"
        variant="secondary"
        label={t('common.play')}
        onPress={openPlayer}
      />
      <Button
        size="small"
        label={t('common.share')}
        isBusy={isSharing}
        onPress={shareExport}
      />
    </Row>
  );
}
