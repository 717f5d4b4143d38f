import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Role } from '../api/generated';
import { playSelectionHaptic } from '../lib/haptics';
import { OptionRow } from './OptionRow';
import { RowGroup } from './RowGroup';

/** In ascending order of permissions, because each description extends the previous one. */
const ROLES: Role[] = ['viewer', 'maintainer', 'owner'];

interface RolePickerProps {
  value: Role;
  onChange: (role: Role) => void;
  disabled?: boolean;
}

export function RolePicker({ value, onChange, disabled }: RolePickerProps): ReactElement {
  const { t } = useTranslation();

  function selectRole(role: Role): void {
    if (role === value) return;
    playSelectionHaptic();
    onChange(role);
  }

  return (
    <View role="radiogroup" aria-label={t('members.role')}>
      <RowGroup>
        {ROLES.map((role) => (
          <OptionRow
            key={role}
            title={t(`common.roles.${role}`)}
            subtitle={t(`members.roleDescriptions.${role}`)}
            selected={role === value}
            disabled={disabled}
            onPress={() => selectRole(role)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
