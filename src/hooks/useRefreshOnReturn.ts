import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';

/**
 * Calls the memoised `refresh` when the screen gains focus and when the app
 * returns to the foreground, since files and permissions change outside it.
 * A failed refresh leaves the previous result on screen.
 */
export function useRefreshOnReturn(refresh: () => Promise<unknown>): void {
  useFocusEffect(
    useCallback(() => {
      const runRefresh = (): unknown => Promise.allSettled([refresh()]);
      runRefresh();
      const subscription = AppState.addEventListener('change', appState => {
        if (appState === 'active') {
          runRefresh();
        }
      });
      return () => subscription.remove();
    }, [refresh]),
  );
}
