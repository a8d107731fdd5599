import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Video, { ViewType } from 'react-native-video';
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
      // Android's default SurfaceView ignores rounded corners and transitions.
      viewType={ViewType.TEXTURE}
      ignoreSilentSwitch="ignore"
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
