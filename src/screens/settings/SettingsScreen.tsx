import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { RunningExportBanner } from '../../components/RunningExportBanner';
import { Screen, ScreenBody } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { getDefaultSettings } from '../../domain/preferences';
import { getPreferences } from '../../domain/records';
import { ADVANCED_SETTING_NAMES } from '../../domain/settings';
import { useRecords } from '../../hooks/useRecords';
import { spacing } from '../../theme/tokens';
import { formatBytes } from '../../utils/format';
import { AboutSection } from './AboutSection';
import { PreferenceSheet, type PreferenceName } from './PreferenceSheet';
import { SettingsRow } from './SettingsRow';
import { useLoudnessCache } from './useLoudnessCache';

const SETTING_ICONS = {
  minSilenceMs: 'timer-outline',
  paddingMs: 'resize-outline',
  fadeMs: 'trending-up-outline',
} as const;

function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText
      role="heading"
      variant="caption"
      weight="semibold"
      color="textMuted"
      style={styles.sectionTitle}
    >
      {title}
    </AppText>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const preferences = useRecords(getPreferences);
  const defaults = getDefaultSettings(preferences);
  const { cacheBytes, clearCache } = useLoudnessCache();
  const [openItem, setOpenItem] = useState<PreferenceName | 'cache'>();
  const closeOverlay = (): void => setOpenItem(undefined);

  const overlay =
    openItem === 'cache' ? (
      <Dialog
        icon="trash-outline"
        title={t('settings.clearCacheTitle')}
        detail={t('settings.clearCacheDetail')}
        confirmLabel={t('settings.clearCacheConfirm')}
        onConfirm={() => {
          closeOverlay();
          clearCache();
        }}
        onCancel={closeOverlay}
      />
    ) : (
      openItem && (
        <PreferenceSheet
          name={openItem}
          preferences={preferences}
          onClose={closeOverlay}
        />
      )
    );

  return (
    <Screen overlay={overlay}>
      <ScreenHeader title={t('settings.title')} />
      <RunningExportBanner />
      <ScreenBody>
        <SectionTitle title={t('settings.defaults')} />
        <ListCard>
          {ADVANCED_SETTING_NAMES.map(name => (
            <SettingsRow
              key={name}
              icon={SETTING_ICONS[name]}
              label={t(`advanced.${name}.label`)}
              value={t('units.ms', { value: defaults[name] })}
              onPress={() => setOpenItem(name)}
            />
          ))}
          <SettingsRow
            icon="tablet-landscape-outline"
            label={t('settings.aspect')}
            value={t(`aspect.${preferences.defaultAspect}`)}
            onPress={() => setOpenItem('aspect')}
          />
        </ListCard>
        <SectionTitle title={t('settings.general')} />
        <ListCard>
          <SettingsRow
            icon="language-outline"
            label={t('settings.language')}
            value={t(`language.${preferences.language}`)}
            onPress={() => setOpenItem('language')}
          />
          <SettingsRow
            icon="trash-outline"
            label={t('settings.clearCache')}
            value={cacheBytes === null ? '' : formatBytes(cacheBytes)}
            onPress={() => setOpenItem('cache')}
          />
        </ListCard>
        <SectionTitle title={t('settings.privacy')} />
        <AboutSection />
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sectionTitle: {
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
});
