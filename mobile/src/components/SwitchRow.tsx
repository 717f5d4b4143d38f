import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { useColors } from '../store/palette';
import { fixedColors } from '../theme';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({
  title,
  subtitle,
  value,
  onChange,
  disabled,
}: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <ListRow
      title={title}
      titleColor={disabled ? 'textSecondary' : 'text'}
      subtitle={subtitle}
      trailing={
        <Switch
          // Switch does not map `aria-label` to the native prop.
          accessibilityLabel={title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          thumbColor={fixedColors.white}
          trackColor={{ false: colors.blockedStripe, true: colors.accent }}
          ios_backgroundColor={colors.blockedStripe}
          style={{ alignSelf: 'center' }}
        />
      }
    />
  );
}
