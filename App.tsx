import { useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { CrashFallback } from './src/components/CrashFallback';
import { ServicesContext } from './src/context/ServicesContext';
import { useLaunchedServices } from './src/hooks/useLaunchedServices';
import { createI18n } from './src/i18n/createI18n';
import type { AppDependencies } from './src/modules/AppDependencies';
import { RootNavigator } from './src/navigation/RootNavigator';
import { LaunchScreen } from './src/screens/LaunchScreen';
import { colors } from './src/theme/tokens';

interface AppProps {
  dependencies: AppDependencies;
}

export default function App({ dependencies }: AppProps): ReactElement {
  const services = useLaunchedServices(dependencies);
  const systemLanguageTags = dependencies.getSystemLanguageTags();
  const [i18n] = useState(() => createI18n(systemLanguageTags));

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <ErrorBoundary FallbackComponent={CrashFallback}>
            {services ? (
              <ServicesContext value={services}>
                <RootNavigator systemLanguageTags={systemLanguageTags} />
              </ServicesContext>
            ) : (
              <LaunchScreen />
            )}
          </ErrorBoundary>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
