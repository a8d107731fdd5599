import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { PlaybackController } from '../services/playback/PlaybackController';
import { formatDuration } from '../utils/format';
import { AppText } from './AppText';

/** Re-renders once a second, when its text changes. */
export function PlaybackTime({
  playback,
}: {
  playback: PlaybackController;
}): ReactElement {
  const positionText = useStore(playback.state, state =>
    formatDuration(state.positionMs),
  );
  return (
    <AppText variant="caption" color="textMuted" isNumeric>
      <AppText variant="caption" weight="semibold" isNumeric>
        {positionText}
      </AppText>
      {` / ${formatDuration(playback.durationMs)}`}
    </AppText>
  );
}
