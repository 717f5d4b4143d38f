import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Member, Property } from '../../api/generated';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { getCurrentLocale } from '../../i18n/i18n';
import { isOnlyOwner, sortMembers } from '../../lib/members';
import { useCurrentUser } from '../../store/session';
import { MemberRow } from './MemberRow';
import { MemberSheet } from './MemberSheet';

interface MemberListProps {
  property: Property;
  members: Member[];
}

export function MemberList({ property, members }: MemberListProps): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [selectedMemberId, setSelectedMemberId] = useState<string | null>(null);
  const selectedMember = members.find(({ id }) => id === selectedMemberId);
  const canManageMembers = property.permissions.includes('manageMembers');
  return (
    <>
      <Section title={t('members.memberCount', { count: members.length })}>
        <RowGroup>
          {sortMembers(members, user.id, getCurrentLocale()).map((member) => (
            <MemberRow
              key={member.id}
              member={member}
              onPress={canManageMembers ? () => setSelectedMemberId(member.id) : undefined}
            />
          ))}
        </RowGroup>
      </Section>
      {selectedMember && (
        <MemberSheet
          property={property}
          member={selectedMember}
          isOnlyOwner={isOnlyOwner(selectedMember, members)}
          onClose={() => setSelectedMemberId(null)}
        />
      )}
    </>
  );
}
