import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { colors } from '../theme/tokens';

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 48 48"
      strokeWidth={3.4}
      strokeLinecap="round"
    >
      <Rect width={48} height={48} rx={13} fill={colors.accent} />
      <Path
        d="M9.5 21v6M15.5 15v18M32.5 15v18M38.5 21v6"
        stroke={colors.text}
      />
      <Path d="M27 10 21 38" stroke={colors.success} />
    </Svg>
  );
}
