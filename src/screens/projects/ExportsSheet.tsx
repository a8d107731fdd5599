import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Card';
import { Row } from '../../components/Row';
import { SavedExportActions } from '../../components/SavedExportActions';
import { Sheet } from '../../components/Sheet';
import { Thumbnail } from '../../components/Thumbnail';
import { useServices } from '../../context/ServicesContext';
import { getErrorCode } from '../../domain/errors';
import type { SavedExport } from '../../domain/exportJob';
import type { Project } from '../../domain/project';
import { getSavedExports } from '../../domain/records';
import { useRecords } from '../../hooks/useRecords';
import { useRefreshOnReturn } from '../../hooks/useRefreshOnReturn';
import { radii, spacing } from '../../theme/tokens';
import { fitSize } from '../../utils/fitSize';
import { formatExportSummary, getOutputSize } from '../../utils/format';
import { formatDayAndTime } from '../../utils/formatDate';

const THUMBNAIL_BOX = { width: 56, height: 56 };

interface ExportRowProps {
  project: Project;
  savedExport: SavedExport;
  onPlay(): void;
}

function ExportRow({
  project,
  savedExport,
  onPlay,
}: ExportRowProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { gallery } = useServices();
  const [isMissing, setIsMissing] = useState(false);
  useRefreshOnReturn(
    useCallback(
      () =>
        gallery.requireExport(savedExport).then(
          () => setIsMissing(false),
          error => setIsMissing(getErrorCode(error) === 'EXPORT_MISSING'),
        ),
      [gallery, savedExport],
    ),
  );
  const thumbnailSize = fitSize(getOutputSize(savedExport), THUMBNAIL_BOX);

  return (
    <Row gap={spacing.md} style={styles.row}>
      <View style={styles.thumbnailBox}>
        <Thumbnail
          project={project}
          style={[styles.thumbnail, thumbnailSize]}
        />
      </View>
      <View style={styles.details}>
        <AppText weight="semibold">
          {formatDayAndTime(savedExport.createdAt, i18n)}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {formatExportSummary(savedExport)}
        </AppText>
        {isMissing ? (
          <AppText variant="caption" color="warning">
            {t('projects.exportMissing')}
          </AppText>
        ) : (
          <SavedExportActions savedExport={savedExport} onPlay={onPlay} />
        )}
      </View>
    </Row>
  );
}

interface ExportsSheetProps {
  project: Project;
  onClose(): void;
}

export function ExportsSheet({
  project,
  onClose,
}: ExportsSheetProps): ReactElement {
  const { t } = useTranslation();
  const savedExports = useRecords(records =>
    getSavedExports(records, project.id),
  );
  return (
    <Sheet title={t('projects.exportsTitle')} onClose={onClose}>
      <AppText variant="caption" color="textMuted" numberOfLines={1}>
        {project.name}
      </AppText>
      {savedExports.map(savedExport => (
        <View key={savedExport.id}>
          <Divider />
          <ExportRow
            project={project}
            savedExport={savedExport}
            onPlay={onClose}
          />
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.md },
  thumbnailBox: {
    ...THUMBNAIL_BOX,
    alignItems: 'center',
    justifyContent: 'center',
  },
  thumbnail: { borderRadius: radii.badge },
  details: { flex: 1, gap: 2 },
});
