import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Button } from '../../components/Button';
import { useServices } from '../../context/ServicesContext';
import {
  getCenterMs,
  type SelectedRange,
} from '../../domain/editor/rangeSelection';
import { getFractionAtTime } from '../../domain/editor/viewport';
import { getDurationMs, type TimeRange } from '../../domain/timeRange';
import { useActionRunner } from '../../hooks/useActionRunner';
import { spacing, TRANSITION_MS } from '../../theme/tokens';
import { clamp } from '../../utils/clamp';

interface RangeActionProps {
  projectId: string;
  range: SelectedRange;
  viewport: TimeRange;
  onDone(): void;
}

/** The button that floats over a selected range, to keep it or cut it again. */
export function RangeAction({
  projectId,
  range,
  viewport,
  onDone,
}: RangeActionProps): ReactElement {
  const { t } = useTranslation();
  const { analysis } = useServices();
  const runAction = useActionRunner();
  const seconds = (getDurationMs(range) / 1000).toFixed(1);
  // Spacers in this ratio put the button over the range and inside the plot.
  const fraction = clamp(getFractionAtTime(viewport, getCenterMs(range)), 0, 1);

  function toggleRange(): void {
    onDone();
    runAction(
      range.isForcedKeep
        ? analysis.restoreCut(projectId, range)
        : analysis.keepCut(projectId, range),
    );
  }

  return (
    <Animated.View entering={FadeIn.duration(TRANSITION_MS)} style={styles.row}>
      <View style={{ flexGrow: fraction }} />
      <Button
        size="small"
        variant="light"
        icon={range.isForcedKeep ? 'cut' : 'arrow-undo'}
        label={t(range.isForcedKeep ? 'editor.cutAgain' : 'editor.keepPart', {
          seconds,
        })}
        onPress={toggleRange}
        style={styles.button}
      />
      <View style={{ flexGrow: 1 - fraction }} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    top: spacing.xs,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  button: { flexShrink: 1 },
});
