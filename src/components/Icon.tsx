import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';
import { colors, type ColorName } from '../theme/tokens';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control that contains it carries the label. */
export function Icon({
  name,
  size = 20,
  color = 'text',
}: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
