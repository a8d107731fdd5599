import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Row';
import { getKeptMs, type Project } from '../../domain/project';
import { spacing } from '../../theme/tokens';
import { formatDuration } from '../../utils/format';
import { ProjectRow, type ProjectRowProps } from './ProjectRow';

interface ProjectListProps extends Omit<ProjectRowProps, 'project'> {
  projects: Project[];
}

export function ProjectList({
  projects,
  ...rowProps
}: ProjectListProps): ReactElement {
  const { t } = useTranslation();
  const removedMs = projects.reduce(
    (totalMs, project) => totalMs + project.durationMs - getKeptMs(project),
    0,
  );
  const header = (
    <Row isSpread style={styles.header}>
      <AppText role="heading" variant="title">
        {t('projects.title')}
      </AppText>
      {removedMs > 0 && (
        <AppText variant="caption" color="textMuted">
          <AppText
            variant="caption"
            weight="semibold"
            color="success"
            isNumeric
          >
            {formatDuration(removedMs)}
          </AppText>
          {t('projects.silenceRemovedSuffix')}
        </AppText>
      )}
    </Row>
  );
  return (
    <FlatList
      data={projects}
      keyExtractor={project => project.id}
      renderItem={({ item }) => <ProjectRow project={item} {...rowProps} />}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  header: { flexWrap: 'wrap', paddingTop: spacing.sm, paddingBottom: 2 },
});
