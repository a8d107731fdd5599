import type { ReactElement } from 'react';
import { Icon } from './Icon';

export function RadioMark({ isChecked }: { isChecked: boolean }): ReactElement {
  return (
    <Icon
      name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
      size={22}
      color={isChecked ? 'accentText' : 'textMuted'}
    />
  );
}
