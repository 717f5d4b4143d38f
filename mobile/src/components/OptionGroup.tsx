import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { RowGroup } from './RowGroup';

/** A radio group. `children` are OptionRows. */
export function OptionGroup({
  label,
  children,
}: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <RowGroup>{children}</RowGroup>
    </View>
  );
}
