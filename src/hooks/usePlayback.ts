import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { PlaybackController } from '../services/playback/PlaybackController';

/** Playback pauses when the screen is left or the app leaves the foreground. */
export function usePlayback(durationMs: number): PlaybackController {
  const [playback] = useState(() => new PlaybackController(durationMs));
  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', appState => {
        if (appState !== 'active') {
          playback.pause();
        }
      });
      return () => {
        subscription.remove();
        playback.pause();
      };
    }, [playback]),
  );
  return playback;
}
