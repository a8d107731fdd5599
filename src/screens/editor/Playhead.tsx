import { memo, useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { getFractionAtTime } from '../../domain/editor/viewport';
import type { TimeRange } from '../../domain/timeRange';
import {
  LOOKAHEAD_MS,
  type PlaybackController,
} from '../../services/playback/PlaybackController';
import { colors, radii } from '../../theme/tokens';

const KNOB_SIZE = 9;

/** Reduced motion would skip to the end, and so show a wrong position. */
const EXTRAPOLATION = {
  duration: LOOKAHEAD_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

interface PlayheadProps {
  playback: PlaybackController;
  viewport: TimeRange;
  width: number;
}

/** Moves on the UI thread, and extrapolates between progress events. */
export const Playhead = memo(function PlayheadView({
  playback,
  viewport,
  width,
}: PlayheadProps): ReactElement {
  const timeMs = useSharedValue(playback.state.getState().positionMs);
  useEffect(
    () =>
      playback.state.subscribe(({ positionMs, isPlaying, isSeeking }) => {
        timeMs.set(positionMs);
        if (isPlaying && !isSeeking) {
          timeMs.set(withTiming(positionMs + LOOKAHEAD_MS, EXTRAPOLATION));
        }
      }),
    [playback, timeMs],
  );
  const positionStyle = useAnimatedStyle(() => {
    const fraction = getFractionAtTime(viewport, timeMs.get());
    return {
      opacity: fraction >= 0 && fraction <= 1 ? 1 : 0,
      transform: [{ translateX: fraction * width }],
    };
  });

  return (
    <Animated.View testID="playhead" style={[styles.playhead, positionStyle]}>
      <View style={styles.knob} />
      <View style={styles.line} />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  playhead: {
    position: 'absolute',
    top: -2,
    bottom: 0,
    left: -KNOB_SIZE / 2,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
  line: { flex: 1, width: 2, marginTop: -1, backgroundColor: colors.text },
});
