import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { InlineError } from '../../components/InlineError';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { moveItem, toggleItem } from '../../lib/arrays';
import { playSelectionHaptic } from '../../lib/haptics';
import type { RotationMember } from '../../lib/rotation';
import { ParticipantRow } from './ParticipantRow';

interface ParticipantsFieldProps {
  members: RotationMember[];
  /** The included members, in the order of their turns. */
  participants: RotationMember[];
  onChange: (userIds: string[]) => void;
}

export function ParticipantsField({
  members,
  participants,
  onChange,
}: ParticipantsFieldProps): ReactElement {
  const { t } = useTranslation();
  const userIds = participants.map((participant) => participant.userId);
  const excludedMembers = members.filter((member) => !userIds.includes(member.userId));

  function changeUserIds(nextUserIds: string[]): void {
    playSelectionHaptic();
    onChange(nextUserIds);
  }

  return (
    <Section title={t('rotation.order.title')} hint={t('rotation.order.hint')}>
      <RowGroup>
        {participants.map((member, index) => (
          <ParticipantRow
            key={member.userId}
            member={member}
            isIncluded
            onToggle={() => changeUserIds(toggleItem(userIds, member.userId))}
          >
            <IconButton
              icon="arrow-up"
              variant="raised"
              label={t('rotation.order.moveUp', { name: member.displayName })}
              disabled={index === 0}
              onPress={() => changeUserIds(moveItem(userIds, member.userId, index - 1))}
            />
            <IconButton
              icon="arrow-down"
              variant="raised"
              label={t('rotation.order.moveDown', { name: member.displayName })}
              disabled={index === participants.length - 1}
              onPress={() => changeUserIds(moveItem(userIds, member.userId, index + 1))}
            />
          </ParticipantRow>
        ))}
        {excludedMembers.map((member) => (
          <ParticipantRow
            key={member.userId}
            member={member}
            isIncluded={false}
            onToggle={() => changeUserIds(toggleItem(userIds, member.userId))}
          />
        ))}
      </RowGroup>
      {participants.length === 0 && <InlineError message={t('rotation.order.empty')} />}
    </Section>
  );
}
