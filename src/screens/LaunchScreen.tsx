import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../components/Logo';

/** Continues the native launch screen while the records load. */
export function LaunchScreen(): ReactElement {
  return (
    <View style={styles.screen}>
      <Logo size={96} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
