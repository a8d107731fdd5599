import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Video from 'react-native-video';
import { useStore } from 'zustand';
import type { PlaybackController } from '../services/playback/PlaybackController';

const PROGRESS_INTERVAL_MS = 100;

interface VideoSurfaceProps {
  uri: string;
  playback: PlaybackController;
  onError(): void;
}

/** Fills its parent with the video that `playback` controls. */
export const VideoSurface = memo(function VideoSurfaceView({
  uri,
  playback,
  onError,
}: VideoSurfaceProps): ReactElement {
  const isPlaying = useStore(playback.state, state => state.isPlaying);
  return (
    <Video
      testID="video"
      ref={player => playback.attachPlayer(player)}
      source={{ uri }}
      paused={!isPlaying}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      // The player stops by itself when another app takes the audio.
      onAudioFocusChanged={({ hasAudioFocus }) => {
        if (!hasAudioFocus) {
          playback.pause();
        }
      }}
      onAudioBecomingNoisy={() => playback.pause()}
      progressUpdateInterval={PROGRESS_INTERVAL_MS}
      onProgress={event => playback.handleProgress(event.currentTime * 1000)}
      onSeek={() => playback.handleSeekCompletion()}
      onEnd={() => playback.handleEnd()}
      onError={() => {
        playback.pause();
        onError();
      }}
      style={styles.video}
    />
  );
});

const styles = StyleSheet.create({
  video: { ...StyleSheet.absoluteFill, width: '100%', height: '100%' },
});
