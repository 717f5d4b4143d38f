import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Role } from '../api/generated';
import type { Tone } from '../theme';
import { Badge } from './Badge';

const ROLE_TONES: Record<Role, Tone> = {
  owner: 'accent',
  maintainer: 'success',
  viewer: 'neutral',
};

export function RoleBadge({ role }: { role: Role }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`common.roles.${role}`)} tone={ROLE_TONES[role]} />;
}
