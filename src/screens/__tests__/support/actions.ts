import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import Slider from '@react-native-community/slider';
import {
  emitAppState,
  emitBackPress,
  emitVideoEvent,
  LAYOUT,
} from './platform';
import { advanceTime, waitUntilSettled } from './renderApp';

type Name = string | RegExp;

const DOUBLE_TAP_INTERVAL_MS = 150;

export function getButton(name: Name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name: Name) {
  return screen.queryByRole('button', { name });
}

export function getRadio(name: Name) {
  return screen.getByRole('radio', { name });
}

export function getSlider(name: string) {
  return screen.getByRole('adjustable', { name });
}

export function queryHeading(name: Name) {
  return screen.queryByRole('heading', { name });
}

export function expectText(text: Name) {
  expect(screen.getByText(text)).toBeOnTheScreen();
}

export function expectNoText(text: Name) {
  expect(screen.queryByText(text)).not.toBeOnTheScreen();
}

/** Checks the Editor's stats bar, as a screen reader describes it. */
export function expectStats(description: Name) {
  expect(screen.getByRole('summary')).toHaveAccessibleName(description);
}

export async function tapElement(element) {
  fireEvent.press(element);
  await waitUntilSettled();
}

export function tapButton(name: Name) {
  return tapElement(getButton(name));
}

/** `secondName` is the button that has replaced the first by the second tap. */
export async function doubleTapButton(name: Name, secondName = name) {
  fireEvent.press(getButton(name));
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  await tapButton(secondName);
}

export async function pressBackButton() {
  emitBackPress();
  await waitUntilSettled();
}

export async function returnToApp() {
  emitAppState('background');
  emitAppState('active');
  await waitUntilSettled();
}

export async function performAccessibilityAction(element, actionName: string) {
  expect(element.props.accessibilityActions).toContainEqual(
    expect.objectContaining({ name: actionName }),
  );
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await waitUntilSettled();
}

async function emitSliderEvent(name: string, eventName: string, value: number) {
  const slider = within(getSlider(name)).UNSAFE_getByType(Slider);
  expect(slider.props.disabled).toBe(false);
  act(() => {
    slider.props[eventName](value);
  });
  await waitUntilSettled();
}

/** Moves the thumb to `value`, and holds it there. */
export function dragSlider(name: string, value: number) {
  return emitSliderEvent(name, 'onValueChange', value);
}

export async function setSlider(name: string, value: number) {
  await dragSlider(name, value);
  await emitSliderEvent(name, 'onSlidingComplete', value);
}

function getWaveformGesture(type: string) {
  let detector = getSlider('Waveform');
  while (!detector.props.gesture) {
    detector = detector.parent;
  }
  const { gestures } = detector.props.gesture;
  return createGestureController(
    gestures.find(gesture => gesture.type === type),
  );
}

/** `fraction` is the position across the waveform, from 0 to 1. */
export async function tapWaveform(fraction: number) {
  const tap = getWaveformGesture('TapGestureHandler');
  const event = { x: fraction * LAYOUT.width };
  act(() => {
    tap.begin(event);
    tap.activate(event);
    tap.end(event);
  });
  await waitUntilSettled();
}

export async function scrubWaveform(fractions: number[]) {
  const pan = getWaveformGesture('PanGestureHandler');
  act(() => {
    pan.begin();
    pan.activate();
  });
  for (const fraction of fractions) {
    act(() => pan.update({ x: fraction * LAYOUT.width }));
  }
  act(() => pan.end());
  await waitUntilSettled();
}

/** Has the native player report `timeMs` as its position. */
export async function playTo(timeMs: number) {
  emitVideoEvent('Progress', { currentTime: timeMs / 1000 });
  await waitUntilSettled();
}
