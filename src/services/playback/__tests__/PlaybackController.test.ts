import {
  buildSegments,
  SEGMENTS,
  UNCUT_SEGMENTS,
} from '../../../domain/editor/__tests__/builders';
import { PlaybackController, SEEK_TIMEOUT_MS } from '../PlaybackController';

const DURATION_MS = 20_000;

let playback: PlaybackController;
let seekTimesMs: number[];

function getState() {
  return playback.state.getState();
}

beforeEach(() => {
  jest.useFakeTimers();
  seekTimesMs = [];
  playback = new PlaybackController(DURATION_MS);
  playback.attachPlayer({ seek: seconds => seekTimesMs.push(1000 * seconds) });
  playback.setSegments(SEGMENTS);
});

describe('seeking', () => {
  test('shows the target before the player reaches it', () => {
    playback.seekTo(3000);

    expect(getState().positionMs).toBe(3000);
  });

  test('clamps the target to the recording', () => {
    playback.seekTo(DURATION_MS + 1000);

    expect(seekTimesMs).toEqual([DURATION_MS]);
  });

  test('coalesces the seeks requested during a seek into the latest', () => {
    [1000, 2000, 3000, 4000].forEach(timeMs => playback.seekTo(timeMs));

    playback.handleSeekCompletion();
    playback.handleSeekCompletion();

    expect(seekTimesMs).toEqual([1000, 4000]);
  });

  test('ignores progress from before a seek', () => {
    playback.play();
    playback.seekTo(10_000);

    playback.handleProgress(200);

    expect(getState().positionMs).toBe(10_000);
  });

  test('starts a queued seek when onSeek is missing', () => {
    playback.seekTo(1000);
    playback.seekTo(2000);

    jest.advanceTimersByTime(SEEK_TIMEOUT_MS);

    expect(seekTimesMs).toEqual([1000, 2000]);
  });
});

test('plays from the start after the end', () => {
  playback.handleEnd();

  playback.play();

  expect(seekTimesMs).toEqual([0]);
});

test('plays through cuts by default', () => {
  playback.play();

  playback.handleProgress(6000);
  jest.runAllTimers();

  expect(seekTimesMs).toEqual([]);
});

describe('100 ms before a cut, with Preview kept', () => {
  function completeJump() {
    jest.advanceTimersByTime(100);
    playback.handleSeekCompletion();
  }

  beforeEach(() => {
    playback.setSkippingCuts(true);
    playback.play();
    playback.handleProgress(4900);
  });

  test('does not jump before the kept range ends', () => {
    jest.advanceTimersByTime(99);

    expect(seekTimesMs).toEqual([]);
  });

  test('jumps when the kept range ends, without another progress event', () => {
    jest.advanceTimersByTime(100);

    expect(seekTimesMs).toEqual([8000]);
  });

  test('jumps over the following cut when onSeek is missing', () => {
    jest.advanceTimersByTime(100 + SEEK_TIMEOUT_MS);

    playback.handleProgress(13_000);
    jest.runAllTimers();

    expect(seekTimesMs).toEqual([8000, 16_000]);
  });

  test('does not repeat a jump that lands short of its target', () => {
    completeJump();

    playback.handleProgress(7900);
    jest.runAllTimers();

    expect(seekTimesMs).toEqual([8000]);
  });

  test('jumps over the same cut again after the user seeks back', () => {
    completeJump();

    playback.seekTo(6000);
    jest.runAllTimers();

    expect(seekTimesMs).toEqual([8000, 6000, 8000]);
  });

  test('plays a kept range that is shorter than the progress interval', () => {
    playback.setSegments(buildSegments(0, 5000, 8000, 8050, 9000, DURATION_MS));
    completeJump();

    jest.advanceTimersByTime(50);

    expect(seekTimesMs).toEqual([8000, 9000]);
  });

  test('stops at a cut that ends the recording', () => {
    playback.setSegments(buildSegments(0, 5000, DURATION_MS));

    jest.advanceTimersByTime(100);

    expect(getState()).toMatchObject({
      isPlaying: false,
      positionMs: DURATION_MS,
    });
  });

  test.each([
    ['playback pauses', () => playback.pause()],
    ['the mode is turned off', () => playback.setSkippingCuts(false)],
    ['the cut disappears', () => playback.setSegments(UNCUT_SEGMENTS)],
  ])('cancels the jump when %s', (_, applyChange) => {
    applyChange();

    jest.runAllTimers();

    expect(seekTimesMs).toEqual([]);
  });
});
