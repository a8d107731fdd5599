import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Logo } from '../../components/Logo';
import { APP_NAME, APP_VERSION } from '../../constants/app';
import { spacing } from '../../theme/tokens';

/** The privacy note and the app's version. */
export function AboutSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Card accessible style={styles.privacyCard}>
        <Icon name="shield-checkmark" size={26} color="success" />
        <View style={styles.privacyText}>
          <AppText weight="semibold">{t('settings.privacyTitle')}</AppText>
          <AppText variant="caption" color="textMuted">
            {t('settings.privacyDetail')}
          </AppText>
        </View>
      </Card>
      <View style={styles.version}>
        <Logo size={40} />
        <AppText variant="caption" color="textMuted">
          {`${APP_NAME} ${APP_VERSION}`}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  privacyCard: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  privacyText: { flex: 1, gap: 2 },
  version: { alignItems: 'center', gap: spacing.sm, padding: spacing.xxl },
});
