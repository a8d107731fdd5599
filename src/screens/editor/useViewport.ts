import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import {
  createInitialViewport,
  createViewport,
  followTime,
  zoomViewport,
} from '../../domain/editor/viewport';
import { getDurationMs, type TimeRange } from '../../domain/timeRange';
import type { PlaybackController } from '../../services/playback/PlaybackController';

export interface ViewportControls {
  viewport: TimeRange;
  /** Magnifies by `scale` around the point at `fraction` of the width. */
  zoomBy(scale: number, fraction: number): void;
  centerOn(timeMs: number): void;
}

/**
 * The waveform's visible range, which advances when the playhead leaves it.
 * It lives in a store, which unlike React state skips unchanged values without
 * a render.
 */
export function useViewport(playback: PlaybackController): ViewportControls {
  const { durationMs } = playback;
  const [store] = useState(() =>
    createStore(() => createInitialViewport(durationMs)),
  );
  useEffect(
    () =>
      playback.state.subscribe(({ positionMs }, previous) => {
        if (positionMs !== previous.positionMs) {
          store.setState(range => followTime(range, positionMs, durationMs));
        }
      }),
    [playback, store, durationMs],
  );
  return {
    viewport: useStore(store),
    zoomBy: (scale, fraction) =>
      store.setState(range => zoomViewport(range, scale, fraction, durationMs)),
    centerOn: timeMs =>
      store.setState(range =>
        createViewport(
          { timeMs, fraction: 0.5 },
          getDurationMs(range),
          durationMs,
        ),
      ),
  };
}
