import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Member } from '../../api/generated';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { RoleBadge } from '../../components/RoleBadge';
import { Text } from '../../components/Text';
import { useCurrentUser } from '../../store/session';

interface MemberRowProps {
  member: Member;
  /** Undefined makes the row read-only. */
  onPress?: () => void;
}

export function MemberRow({ member, onPress }: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const isCurrentUser = useCurrentUser().id === member.userId;
  return (
    <ListRow
      accessible
      title={
        <>
          {member.displayName}
          {isCurrentUser && <Text color="textSecondary"> {t('members.you')}</Text>}
        </>
      }
      subtitle={member.email}
      subtitleLineCount={1}
      leading={<Avatar name={member.displayName} colorIndex={member.colorIndex} />}
      trailing={<RoleBadge role={member.role} />}
      chevron={!!onPress}
      onPress={onPress}
    />
  );
}
