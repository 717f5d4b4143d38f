import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Role } from '../api/generated';
import { playSelectionHaptic } from '../lib/haptics';
import { OptionGroup } from './OptionGroup';
import { OptionRow } from './OptionRow';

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
    <OptionGroup label={t('members.role')}>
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
    </OptionGroup>
  );
}
