import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { colors, opacities, radii, spacing } from '../../theme/tokens';

const ACTION_WIDTH = 88;

interface SwipeToDeleteProps {
  children: ReactNode;
  onDelete(): void;
}

/** The revealed button is for touch only: the row has an accessibility action. */
export function SwipeToDelete({
  children,
  onDelete,
}: SwipeToDeleteProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ReanimatedSwipeable
      overshootRight={false}
      containerStyle={styles.container}
      renderRightActions={(_progress, _translation, swipeable) => (
        <View aria-hidden style={styles.actionArea}>
          <Pressable
            testID="swipe-delete"
            onPress={() => {
              swipeable.close();
              onDelete();
            }}
            style={({ pressed }) => [styles.action, pressed && styles.pressed]}
          >
            <Icon name="trash-outline" size={22} />
            <AppText variant="caption" weight="semibold" numberOfLines={1}>
              {t('common.delete')}
            </AppText>
          </Pressable>
        </View>
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: radii.card },
  actionArea: { width: ACTION_WIDTH, paddingLeft: spacing.sm },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.destructive,
  },
  pressed: { opacity: opacities.pressed },
});
