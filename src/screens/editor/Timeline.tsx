import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { useServices } from '../../context/ServicesContext';
import { colors, radii, spacing } from '../../theme/tokens';
import { formatPercent } from '../../utils/format';
import { Overview } from './Overview';
import { TimeAxis } from './TimeAxis';
import { useViewport } from './useViewport';
import { Waveform, type WaveformProps } from './Waveform';

function RebuildProgress({
  projectId,
}: {
  projectId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const progress = useStore(
    useServices().loudness.state,
    state => state.progressByProjectId[projectId],
  );
  if (progress === undefined) {
    return null;
  }
  return (
    <AppText variant="caption" isNumeric style={styles.rebuildProgress}>
      {t('editor.rebuilding', { percent: formatPercent(progress) })}
    </AppText>
  );
}

/** The axis, the waveform and the overview, which share one viewport. */
export function Timeline(props: Omit<WaveformProps, 'controls'>): ReactElement {
  const { projectId, playback } = props;
  const controls = useViewport(playback);
  return (
    <>
      <TimeAxis viewport={controls.viewport} />
      <View style={styles.plotArea}>
        <Waveform {...props} controls={controls} />
        <RebuildProgress projectId={projectId} />
      </View>
      <Overview playback={playback} controls={controls} />
    </>
  );
}

const styles = StyleSheet.create({
  plotArea: { flexGrow: 1, minHeight: 60 },
  rebuildProgress: {
    position: 'absolute',
    top: spacing.sm,
    alignSelf: 'center',
    overflow: 'hidden',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.background,
  },
});
