import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { Member } from '../../api/generated';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { RoleBadge } from '../../components/RoleBadge';
import { Text } from '../../components/Text';
import { useCurrentUser } from '../../store/session';
import { REGULAR_WINDOW_WIDTH } from '../../theme';

/** Above this font scale, a badge leaves too little width for the name. */
const MAX_BADGE_FONT_SCALE = 1.3;

interface MemberRowProps {
  member: Member;
  /** Undefined makes the row read-only. */
  onPress?: () => void;
}

export function MemberRow({ member, onPress }: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const isCurrentUser = useCurrentUser().id === member.userId;
  const { width, fontScale } = useWindowDimensions();
  const hasBadge = fontScale <= MAX_BADGE_FONT_SCALE;
  const roleName = t(`common.roles.${member.role}`);
  return (
    <ListRow
      accessible
      title={
        <>
          {member.displayName}
          {isCurrentUser && <Text color="textSecondary"> {t('members.you')}</Text>}
        </>
      }
      subtitle={hasBadge ? member.email : `${roleName}\n${member.email}`}
      subtitleLineCount={hasBadge ? 1 : 2}
      leading={<Avatar name={member.displayName} colorIndex={member.colorIndex} />}
      trailing={hasBadge && <RoleBadge role={member.role} />}
      chevron={!!onPress && width >= REGULAR_WINDOW_WIDTH}
      onPress={onPress}
    />
  );
}
