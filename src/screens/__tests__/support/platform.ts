import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';

export const LAYOUT = { x: 0, y: 0, width: 300, height: 400 };

const measuredHandlers = new WeakSet();

/** Jest has no layout engine, so each new view is given the same size. */
export function reportLayouts() {
  const views = screen.UNSAFE_root.findAll(
    ({ type, props }) => type === 'View' && props.onLayout,
  );
  for (const { props } of views) {
    if (!measuredHandlers.has(props.onLayout)) {
      measuredHandlers.add(props.onLayout);
      act(() => props.onLayout({ nativeEvent: { layout: LAYOUT } }));
    }
  }
}

export function emitBackPress() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** Calls the listeners that React Native's AppState mock has recorded. */
export function emitAppState(appState: 'active' | 'background') {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listeners = calls
    .filter((_, index) => results[index].value.remove.mock.calls.length === 0)
    .map(([, listener]) => listener);
  act(() => listeners.forEach(listener => listener(appState)));
}

/** Returns the focused screen's native video view. */
export function getVideo() {
  return screen.getByTestId('video');
}

export function emitVideoEvent(eventName: string, nativeEvent = {}) {
  fireEvent(getVideo(), `video${eventName}`, { nativeEvent });
}

/** Returns the targets of the seeks that the native player has received. */
export function getSeekTimesMs() {
  return NativeModules.VideoManager.seekCmd.mock.calls.map(([, seconds]) =>
    Math.round(seconds * 1000),
  );
}
