import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
// Unlike React Native's Pressable, this one is cancelled by the row's swipe.
import { Pressable } from 'react-native-gesture-handler';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Thumbnail } from '../../components/Thumbnail';
import type { Project } from '../../domain/project';
import { getSavedExports } from '../../domain/records';
import { useIsSourceMissing } from '../../hooks/useIsSourceMissing';
import { useRecords } from '../../hooks/useRecords';
import { colors, opacities, radii, sizes, spacing } from '../../theme/tokens';
import { formatDuration } from '../../utils/format';
import { formatDay } from '../../utils/formatDate';
import { ProjectSummary } from './ProjectSummary';
import { SwipeToDelete } from './SwipeToDelete';

const STATUS_TONES = {
  imported: 'neutral',
  analyzing: 'accent',
  ready: 'accent',
  exporting: 'accent',
  exported: 'success',
  failed: 'error',
  sourceMissing: 'warning',
} as const;

/** Extends the chip's touch target to the minimum size. */
const CHIP_OVERHANG = 10;

export interface ProjectRowProps {
  project: Project;
  onDelete(project: Project): void;
  onShowExports(project: Project): void;
}

export const ProjectRow = memo(function ProjectRowView({
  project,
  onDelete,
  onShowExports,
}: ProjectRowProps): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const status = useIsSourceMissing(project) ? 'sourceMissing' : project.status;
  const lastExportDate = useRecords(
    records => getSavedExports(records, project.id).at(0)?.createdAt,
  );
  const lastExportLabel =
    lastExportDate &&
    t('projects.lastExport', { day: formatDay(lastExportDate, i18n) });
  const descriptions = [
    project.name,
    formatDuration(project.durationMs),
    project.editSummary &&
      t('projects.kept', {
        duration: formatDuration(project.editSummary.keptMs),
      }),
    t(`status.${status}`),
  ];
  const openEditor = (): void =>
    navigation.navigate('Editor', { projectId: project.id });

  return (
    <SwipeToDelete onDelete={() => onDelete(project)}>
      <Pressable
        testID="project-row"
        // Not one accessibility element, which would hide the chip inside it.
        accessible={false}
        role="none"
        onPress={openEditor}
        onLongPress={() => onDelete(project)}
      >
        {({ pressed }) => (
          <Card style={[styles.card, pressed && styles.pressedCard]}>
            <Thumbnail project={project} style={styles.thumbnail} />
            <View style={styles.details}>
              <View
                accessible
                role="button"
                aria-label={descriptions.filter(Boolean).join(', ')}
                accessibilityActions={[
                  { name: 'activate' },
                  { name: 'delete', label: t('common.delete') },
                ]}
                onAccessibilityAction={({ nativeEvent }) =>
                  nativeEvent.actionName === 'delete'
                    ? onDelete(project)
                    : openEditor()
                }
                style={styles.summary}
              >
                <ProjectSummary project={project} />
              </View>
              <Row gap={6} style={styles.badges}>
                <Badge
                  label={t(`status.${status}`)}
                  tone={STATUS_TONES[status]}
                />
                {lastExportLabel && (
                  <Pressable
                    role="button"
                    aria-label={lastExportLabel}
                    onPress={() => onShowExports(project)}
                    style={chip => [
                      styles.chip,
                      chip.pressed && styles.pressedChip,
                    ]}
                  >
                    <Badge label={lastExportLabel} />
                  </Pressable>
                )}
              </Row>
            </View>
          </Card>
        )}
      </Pressable>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
    paddingLeft: 10,
  },
  pressedCard: { borderColor: colors.accent },
  thumbnail: {
    width: '32%',
    maxWidth: 144,
    height: 84,
    borderRadius: radii.thumbnail,
  },
  details: { flex: 1, gap: 6 },
  summary: { gap: spacing.xs },
  badges: { flexWrap: 'wrap', rowGap: 6 },
  chip: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    marginVertical: -CHIP_OVERHANG,
    justifyContent: 'center',
  },
  pressedChip: { opacity: opacities.pressed },
});
