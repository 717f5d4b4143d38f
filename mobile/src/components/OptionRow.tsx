import type { ReactElement, ReactNode } from 'react';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface OptionRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  selected: boolean;
  onPress: () => void;
  disabled?: boolean;
}

/** One of several exclusive choices. */
export function OptionRow({ selected, ...rowProps }: OptionRowProps): ReactElement {
  return (
    <ListRow
      role="radio"
      aria-checked={selected}
      trailing={
        <Icon
          name={selected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={selected ? 'accent' : 'textSecondary'}
        />
      }
      {...rowProps}
    />
  );
}
