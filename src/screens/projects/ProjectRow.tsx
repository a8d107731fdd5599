import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
// Unlike React Native's Pressable, this one is cancelled by the row's swipe.
// It is a native view, which takes `accessibility*` props and not `aria-*` ones.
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
  const [isPressed, setIsPressed] = useState(false);
  const pressHandlers = {
    onPress: () => navigation.navigate('Editor', { projectId: project.id }),
    onLongPress: () => onDelete(project),
    onPressIn: () => setIsPressed(true),
    onPressOut: () => setIsPressed(false),
  };

  return (
    <SwipeToDelete onDelete={() => onDelete(project)}>
      <Card
        testID="project-row"
        style={[styles.card, isPressed && styles.pressedCard]}
      >
        {/* Behind the content: a button around it would hide the chip from screen readers. */}
        <Pressable
          {...pressHandlers}
          aria-hidden
          accessible={false}
          importantForAccessibility="no"
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
        />
        <Thumbnail project={project} style={styles.thumbnail} />
        <View style={styles.details}>
          <Pressable
            {...pressHandlers}
            accessibilityRole="button"
            accessibilityLabel={descriptions.filter(Boolean).join(', ')}
            accessibilityActions={[
              { name: 'delete', label: t('common.delete') },
            ]}
            onAccessibilityAction={() => onDelete(project)}
            style={styles.summary}
          >
            <ProjectSummary project={project} />
          </Pressable>
          <Row gap={6} style={styles.badges}>
            <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} />
            {lastExportLabel && (
              <Pressable
                accessibilityRole="button"
                accessibilityLabel={lastExportLabel}
                onPress={() => onShowExports(project)}
                style={({ pressed }) => [
                  styles.chip,
                  pressed && styles.pressedChip,
                ]}
              >
                <Badge label={lastExportLabel} />
              </Pressable>
            )}
          </Row>
        </View>
      </Card>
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
    pointerEvents: 'none',
  },
  details: { flex: 1, gap: 6, pointerEvents: 'box-none' },
  summary: { gap: spacing.xs, minHeight: sizes.touchTarget },
  badges: { flexWrap: 'wrap', rowGap: 6, pointerEvents: 'box-none' },
  chip: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    marginVertical: -CHIP_OVERHANG,
    justifyContent: 'center',
  },
  pressedChip: { opacity: opacities.pressed },
});
