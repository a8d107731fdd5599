import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Toast from 'react-native-toast-message';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { ScreenFooter } from '../../components/Screen';
import type { Project } from '../../domain/project';
import { spacing } from '../../theme/tokens';
import { EditNotice } from './EditNotice';
import { SensitivityCard } from './SensitivityCard';
import type { Analysis } from './useAnalysis';

interface EditorFooterProps {
  project: Project;
  analysis: Analysis;
  isSourceMissing: boolean;
  onOpenAdvanced(): void;
}

/** The notice is above the slider, so that it moves no pinned control mid-drag. */
export function EditorFooter({
  project,
  analysis,
  isSourceMissing,
  onOpenAdvanced,
}: EditorFooterProps): ReactElement {
  const { t } = useTranslation();
  const canAnalyze = project.hasAudio && !isSourceMissing;
  const canAdjust =
    canAnalyze && (project.editSummary === null || analysis.loudness !== null);

  async function removeSilence(): Promise<void> {
    const wasShown = analysis.loudness !== null;
    // Sliders apply at once, so a repeated tap would otherwise show no effect.
    if ((await analysis.removeSilence()) && wasShown) {
      Toast.show({ type: 'success', text1: t('editor.upToDate') });
    }
  }

  return (
    <ScreenFooter>
      {canAnalyze && <EditNotice projectId={project.id} />}
      <SensitivityCard
        canAdjust={canAdjust}
        canCalibrate={canAnalyze}
        onCalibrate={analysis.calibrateThreshold}
      />
      <Row style={styles.actions}>
        <Button
          variant="secondary"
          icon="options-outline"
          label={t('advanced.title')}
          disabled={!canAdjust}
          onPress={onOpenAdvanced}
          style={styles.action}
        />
        <Button
          icon="cut-outline"
          label={t('editor.removeSilence')}
          disabled={!canAnalyze}
          onPress={removeSilence}
          style={[styles.action, styles.mainAction]}
        />
      </Row>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  actions: { flexWrap: 'wrap', rowGap: spacing.sm, paddingTop: spacing.xs },
  action: { flexGrow: 1 },
  mainAction: { flexGrow: 2 },
});
