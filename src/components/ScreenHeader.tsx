import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface ScreenHeaderProps {
  title: string;
  action?: ReactNode;
}

export function ScreenHeader({
  title,
  action,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row style={styles.header}>
      <View style={styles.side}>
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          onPress={navigation.goBack}
          style={styles.backButton}
        />
      </View>
      <AppText role="heading" variant="headline" numberOfLines={1} isCentered>
        {title}
      </AppText>
      <View style={[styles.side, styles.action]}>{action}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.header, paddingHorizontal: spacing.lg },
  side: { flexGrow: 1, minWidth: 76 },
  backButton: { alignSelf: 'flex-start', marginLeft: -spacing.md },
  action: { alignItems: 'flex-end' },
});
