import type { ReactElement } from 'react';
import type { Member, Stay } from '../api/generated';
import { Avatar } from './Avatar';
import { IconDisc } from './IconDisc';

interface StayAvatarProps {
  stay: Stay;
  guest: Member | undefined;
  size?: number;
}

export function StayAvatar({ stay, guest, size }: StayAvatarProps): ReactElement {
  const name = stay.guestName ?? stay.guestEmail;
  if (name) return <Avatar name={name} colorIndex={guest?.colorIndex ?? null} size={size} />;
  return (
    <IconDisc
      icon={stay.kind === 'blocked' ? 'ban-outline' : 'person-outline'}
      tone="neutral"
      size={size}
    />
  );
}
