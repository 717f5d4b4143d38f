import type { ReactElement } from 'react';
import { IconButton, type IconButtonProps } from './IconButton';

/** An icon button for `headerLeft` or `headerRight`. */
export function HeaderButton(props: IconButtonProps): ReactElement {
  return <IconButton testID="header-button" {...props} />;
}
