import type { ReactElement } from 'react';
import { CheckIcon } from './CheckIcon';
import { ListRow } from './ListRow';

interface OptionRowProps {
  title: string;
  subtitle?: string;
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
      trailing={<CheckIcon checked={selected} />}
      {...rowProps}
    />
  );
}
