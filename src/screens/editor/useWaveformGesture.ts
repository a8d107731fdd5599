import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { clamp } from '../../utils/clamp';

/** Positions are fractions of the width, from 0 to 1. */
interface WaveformGestureHandlers {
  onTap(fraction: number): void;
  onDrag(fraction: number): void;
  onPinch?(scale: number, fraction: number): void;
}

/** The handlers run on the JS thread, where the player and the viewport live. */
export function useWaveformGesture(
  width: number,
  { onTap, onDrag, onPinch }: WaveformGestureHandlers,
): ComposedGesture {
  const getFraction = (x: number): number => clamp(x / width, 0, 1);
  const pinch = usePinchGesture({
    disableReanimated: true,
    enabled: onPinch !== undefined,
    onUpdate: event => onPinch?.(event.scaleChange, getFraction(event.focalX)),
  });
  const drag = usePanGesture({
    disableReanimated: true,
    maxPointers: 1,
    // Leaves vertical drags to the screen's scroll view.
    activeOffsetX: [-6, 6],
    onUpdate: event => onDrag(getFraction(event.x)),
  });
  const tap = useTapGesture({
    disableReanimated: true,
    onActivate: event => onTap(getFraction(event.x)),
  });
  return useCompetingGestures(pinch, drag, tap);
}
