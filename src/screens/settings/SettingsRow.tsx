import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../theme/tokens';

interface SettingsRowProps {
  icon: IconName;
  label: string;
  value: string;
  onPress(): void;
}

export function SettingsRow({
  icon,
  label,
  value,
  onPress,
}: SettingsRowProps): ReactElement {
  return (
    <Touchable label={`${label}, ${value}`} onPress={onPress}>
      <Row gap={spacing.md} style={styles.row}>
        <IconTile icon={icon} />
        <Row isSpread style={styles.texts}>
          <AppText>{label}</AppText>
          <AppText variant="caption" color="textMuted">
            {value}
          </AppText>
        </Row>
        <Icon name="chevron-forward" size={16} color="textMuted" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
  texts: { flex: 1, flexWrap: 'wrap' },
});
