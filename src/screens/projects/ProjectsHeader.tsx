import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Logo } from '../../components/Logo';
import { Row } from '../../components/Row';
import { APP_NAME } from '../../constants/app';
import { spacing } from '../../theme/tokens';

export function ProjectsHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap={10} style={styles.header}>
      <Logo size={34} />
      <AppText role="heading" variant="brand" style={styles.name}>
        {APP_NAME}
      </AppText>
      <IconButton
        icon="settings-outline"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 64, paddingLeft: spacing.lg, paddingRight: spacing.sm },
  name: { flex: 1, letterSpacing: -0.5 },
});
