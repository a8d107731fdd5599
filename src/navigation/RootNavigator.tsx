import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useCallback, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { ToastHost } from '../components/ToastHost';
import { APP_NAME } from '../constants/app';
import { useExportOutcomeToast } from '../hooks/useExportOutcomeToast';
import { useLanguagePreference } from '../hooks/useLanguagePreference';
import { EditorScreen } from '../screens/editor/EditorScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { PlayerScreen } from '../screens/player/PlayerScreen';
import { ProjectsScreen } from '../screens/projects/ProjectsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { colors } from '../theme/tokens';
import type { RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background },
};

interface RootNavigatorProps {
  systemLanguageTags: string[];
}

export function RootNavigator({
  systemLanguageTags,
}: RootNavigatorProps): ReactElement {
  const navigationRef = useNavigationContainerRef<RouteParams>();
  const isMotionReduced = useReducedMotion();
  useLanguagePreference(systemLanguageTags);
  useExportOutcomeToast(
    useCallback(
      projectId => {
        const route = navigationRef.getCurrentRoute();
        return route?.name === 'Export' && route.params.projectId === projectId;
      },
      [navigationRef],
    ),
  );

  return (
    <NavigationContainer ref={navigationRef} theme={NAVIGATION_THEME}>
      <Stack.Navigator
        screenOptions={{
          title: APP_NAME,
          headerShown: false,
          animation: isMotionReduced ? 'fade' : 'default',
          // From iOS 26 the back swipe spans the screen, and would take over
          // drags on the waveform and the sliders.
          fullScreenGestureEnabled: false,
        }}
      >
        <Stack.Screen name="Projects" component={ProjectsScreen} />
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen
          name="Export"
          component={ExportScreen}
          getId={({ params }) => params.projectId}
        />
        <Stack.Screen
          name="Player"
          component={PlayerScreen}
          getId={({ params }) => params.savedExport.id}
        />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
      <ToastHost />
    </NavigationContainer>
  );
}
