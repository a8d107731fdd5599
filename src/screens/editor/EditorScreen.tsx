import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { RunningExportBanner } from '../../components/RunningExportBanner';
import { Screen, ScreenBody } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { hasReusableRender } from '../../domain/exportJob';
import { isExportable, type Project } from '../../domain/project';
import { findByProjectId } from '../../domain/records';
import { useIsSourceMissing } from '../../hooks/useIsSourceMissing';
import { usePlayback } from '../../hooks/usePlayback';
import { useProject, useRecords } from '../../hooks/useRecords';
import type { RouteProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import { AdvancedSheet } from './AdvancedSheet';
import { AnalysisSheet } from './AnalysisSheet';
import { EditorFooter } from './EditorFooter';
import { EditProvider } from './EditProvider';
import { SourcePreview } from './SourcePreview';
import { StatsBar } from './StatsBar';
import { Timeline } from './Timeline';
import { TimelinePlaceholder } from './TimelinePlaceholder';
import { TransportBar } from './TransportBar';
import { useAnalysis } from './useAnalysis';
import { useEditorLayout } from './useEditorLayout';

function Editor({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSourceMissing = useIsSourceMissing(project);
  const analysis = useAnalysis(project, isSourceMissing);
  const playback = usePlayback(project.durationMs);
  const [isAdvancedOpen, setIsAdvancedOpen] = useState(false);
  const layout = useEditorLayout(project, isAdvancedOpen);

  const { loudness, failureCode } = analysis;
  // The stored cuts stay visible while the loudness loads or its source is gone.
  const hasTimeline =
    project.editSummary !== null &&
    (loudness !== null || failureCode === null || isSourceMissing);
  // Saving a kept render needs no source, which the user may delete for space.
  const hasKeptRender = useRecords(records => {
    const job = findByProjectId(records.exportJobs, project.id);
    return job !== undefined && hasReusableRender(job, project);
  });
  const canExport =
    hasKeptRender || (isExportable(project) && !isSourceMissing);

  const overlay =
    project.status === 'analyzing' ? (
      <AnalysisSheet project={project} />
    ) : (
      isAdvancedOpen && (
        <AdvancedSheet
          durationMs={project.durationMs}
          onClose={() => setIsAdvancedOpen(false)}
          onLayout={layout.measureSheet}
        />
      )
    );
  const exportButton = (
    <Button
      size="small"
      variant="light"
      label={t('export.title')}
      disabled={!canExport}
      onPress={() => navigation.navigate('Export', { projectId: project.id })}
    />
  );
  const footer = !isAdvancedOpen && (
    <EditorFooter
      project={project}
      analysis={analysis}
      isSourceMissing={isSourceMissing}
      onOpenAdvanced={() => setIsAdvancedOpen(true)}
    />
  );

  return (
    <EditProvider project={project} analysis={analysis} playback={playback}>
      <Screen overlay={overlay}>
        <ScreenHeader title={project.name} action={exportButton} />
        <RunningExportBanner />
        <ScreenBody onLayout={layout.measureBody}>
          {/* A flattened view would re-parent the video when its style changes. */}
          <View collapsable={false} style={layout.previewStyle}>
            <SourcePreview
              project={project}
              playback={playback}
              isSourceMissing={isSourceMissing}
            />
          </View>
          <TransportBar
            stats={project.editSummary}
            playback={playback}
            isSourceMissing={isSourceMissing}
          />
          <Card style={styles.timelineCard}>
            {hasTimeline ? (
              <Timeline
                projectId={project.id}
                loudness={loudness}
                playback={playback}
              />
            ) : (
              <TimelinePlaceholder
                hasAudio={project.hasAudio}
                isSourceMissing={isSourceMissing}
                failureCode={failureCode}
              />
            )}
            {project.hasAudio && !isAdvancedOpen && (
              <>
                <Divider />
                <StatsBar durationMs={project.durationMs} />
              </>
            )}
          </Card>
          {!layout.isFooterPinned && (
            <View style={styles.scrollingFooter}>{footer}</View>
          )}
        </ScreenBody>
        {layout.isFooterPinned && footer}
        {isAdvancedOpen && <View style={layout.sheetSpacerStyle} />}
      </Screen>
    </EditProvider>
  );
}

export function EditorScreen({
  route,
}: RouteProps<'Editor'>): ReactElement | undefined {
  const project = useProject(route.params.projectId);
  return project && <Editor key={project.id} project={project} />;
}

const styles = StyleSheet.create({
  timelineCard: { flexGrow: 1 },
  // The footer and the body each have their own margin.
  scrollingFooter: { marginHorizontal: -spacing.lg },
});
