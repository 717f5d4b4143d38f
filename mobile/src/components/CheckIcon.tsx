import type { ReactElement } from 'react';
import type { ColorName } from '../theme';
import { Icon } from './Icon';

interface CheckIconProps {
  checked: boolean;
  checkedColor?: ColorName;
}

/** The state indicator of a radio button or a checkbox. */
export function CheckIcon({ checked, checkedColor = 'accent' }: CheckIconProps): ReactElement {
  return (
    <Icon
      name={checked ? 'checkmark-circle' : 'ellipse-outline'}
      size={24}
      color={checked ? checkedColor : 'textSecondary'}
    />
  );
}
