import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { PlaybackController } from '../services/playback/PlaybackController';
import { colors, radii } from '../theme/tokens';
import { IconButton } from './IconButton';

interface PlayButtonProps {
  playback: PlaybackController;
  disabled?: boolean;
}

export function PlayButton({
  playback,
  disabled,
}: PlayButtonProps): ReactElement {
  const { t } = useTranslation();
  const isPlaying = useStore(playback.state, state => state.isPlaying);
  return (
    <IconButton
      icon={isPlaying ? 'pause' : 'play'}
      size={20}
      color="background"
      label={isPlaying ? t('common.pause') : t('common.play')}
      disabled={disabled}
      onPress={() => (isPlaying ? playback.pause() : playback.play())}
      style={[styles.button, !isPlaying && styles.opticalOffset]}
    />
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.pill, backgroundColor: colors.text },
  opticalOffset: { paddingLeft: 3 },
});
