import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { tones, type Tone } from '../theme/tokens';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({
  icon,
  tone = 'accent',
  size = 32,
}: IconTileProps): ReactElement {
  const { color, fill } = tones[tone];
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: fill }]}>
      <Icon name={icon} size={size * 0.54} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
