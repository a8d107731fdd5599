import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ValueSlider } from '../../components/ValueSlider';
import type { PlaybackController } from '../../services/playback/PlaybackController';
import { formatDuration } from '../../utils/format';

const STEP_COUNT = 100;

export function SeekBar({
  playback,
}: {
  playback: PlaybackController;
}): ReactElement {
  const { t } = useTranslation();
  const stepMs = playback.durationMs / STEP_COUNT;
  const stepIndex = useStore(playback.state, state =>
    Math.round(state.positionMs / stepMs),
  );
  return (
    <ValueSlider
      label={t('player.position')}
      value={stepIndex}
      valueText={formatDuration(stepIndex * stepMs)}
      range={{ min: 0, max: STEP_COUNT, step: 1 }}
      onChange={index => playback.seekTo(index * stepMs)}
    />
  );
}
