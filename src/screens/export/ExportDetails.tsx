import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/Card';
import { Row } from '../../components/Row';
import { GALLERY_LOCATION } from '../../constants/app';
import { getKeptMs, type Project } from '../../domain/project';
import { spacing } from '../../theme/tokens';
import { formatBytes, formatDuration } from '../../utils/format';

interface ExportDetailsProps {
  project: Project;
  estimatedBytes: number;
}

export function ExportDetails({
  project,
  estimatedBytes,
}: ExportDetailsProps): ReactElement {
  const { t } = useTranslation();
  const fps = Number(project.fps.toFixed(2));
  const details = [
    [t('export.duration'), formatDuration(getKeptMs(project))],
    [
      t('export.estimatedSize'),
      t('export.aboutSize', { size: formatBytes(estimatedBytes) }),
    ],
    [t('export.format'), `MP4 · H.264 · ${fps} fps`],
    [t('export.savesTo'), GALLERY_LOCATION],
  ];
  return (
    <ListCard>
      {details.map(([label, value]) => (
        <Row key={label} accessible isSpread style={styles.row}>
          <AppText color="textMuted">{label}</AppText>
          <AppText weight="semibold">{value}</AppText>
        </Row>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', paddingVertical: spacing.md },
});
