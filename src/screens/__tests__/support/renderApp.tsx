import { act, render, screen } from '@testing-library/react-native';
import App from '../../../../App';
import { createFakeDependencies } from '../../../../dev/fakes/createFakeDependencies';
import { reportLayouts } from './platform';

beforeEach(() => {
  // Starts at noon, so that "Today" holds for the whole test.
  jest.useFakeTimers({ now: new Date('2026-03-01T12:00') });
});

/** Longer than a fake job, and shorter than a toast's visibility. */
const SETTLE_MS = 1000;

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  reportLayouts();
}

/** Runs pending service calls, fake jobs and transitions to their end. */
export async function waitUntilSettled() {
  // React flushes effects when `act` returns, and they can start further work.
  await advanceTime(SETTLE_MS / 2);
  await advanceTime(SETTLE_MS / 2);
}

/** Renders the whole app, and resolves with its stand-ins. */
export async function renderApp(fakes = createFakeDependencies()) {
  render(<App dependencies={fakes} />);
  await waitUntilSettled();
  return fakes;
}

/** Starts the app again with the same storage and files, as after a kill. */
export async function relaunchApp(fakes) {
  screen.unmount();
  await renderApp({ ...fakes });
}
