import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Notice } from '../../components/Notice';
import { OpenSettingsButton } from '../../components/OpenSettingsButton';
import { useServices } from '../../context/ServicesContext';
import { useRefreshOnReturn } from '../../hooks/useRefreshOnReturn';
import { spacing } from '../../theme/tokens';

export function PermissionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { galleryAccess } = useServices();
  const isDenied = useStore(galleryAccess.state, state => state.isDenied);
  useRefreshOnReturn(
    useCallback(() => galleryAccess.refreshAccess(), [galleryAccess]),
  );
  if (!isDenied) {
    return null;
  }
  return (
    <View style={styles.banner}>
      <Notice
        tone="warning"
        icon="images-outline"
        title={t('projects.permissionNeeded')}
        action={<OpenSettingsButton variant="warningLink" size="small" />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
