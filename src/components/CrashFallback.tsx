import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Message } from './Message';
import { Screen, ScreenBody, ScreenFooter } from './Screen';

export function CrashFallback({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenBody style={styles.body}>
        <Message
          illustration={<IconTile icon="bug-outline" tone="error" size={72} />}
          title={t('crash.title')}
          detail={t('crash.detail')}
        />
      </ScreenBody>
      <ScreenFooter>
        <Button label={t('crash.action')} onPress={resetErrorBoundary} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { justifyContent: 'center' },
});
