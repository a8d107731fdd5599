import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import { useProject, useRunningJob } from '../hooks/useRecords';
import { colors, radii, spacing } from '../theme/tokens';
import { formatPercent } from '../utils/format';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Shows a running export outside its screen, and navigates to it. */
export function RunningExportBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const project = useProject(useRunningJob()?.projectId);
  const percentText = useStore(useServices().exports.state, state =>
    formatPercent(state.progress),
  );
  if (!project) {
    return null;
  }
  const title = t('export.runningTitle', { name: project.name });
  return (
    <Touchable
      label={`${title}, ${percentText}`}
      onPress={() => navigation.navigate('Export', { projectId: project.id })}
      style={styles.banner}
    >
      <ActivityIndicator color={colors.accentText} />
      <AppText variant="caption" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      <AppText variant="caption" weight="semibold" color="accentText" isNumeric>
        {percentText}
      </AppText>
      <Icon name="chevron-forward" size={16} color="accentText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.accentTint,
  },
  title: { flex: 1 },
});
