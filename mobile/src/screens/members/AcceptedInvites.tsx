import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Invite } from '../../api/generated';
import { IconDisc } from '../../components/IconDisc';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { TextButton } from '../../components/TextButton';
import { useFormatter } from '../../hooks/useFormatter';

const COLLAPSED_ROW_COUNT = 3;

function isAccepted(invite: Invite): invite is Invite & { acceptedAt: string } {
  return invite.acceptedAt !== null;
}

/** Lists the accepted ones among `invites`, latest first. */
export function AcceptedInvites({ invites }: { invites: Invite[] }): ReactElement | null {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const acceptedInvites = invites
    .filter(isAccepted)
    .sort((first, second) => Date.parse(second.acceptedAt) - Date.parse(first.acceptedAt));
  if (acceptedInvites.length === 0) return null;

  const visibleInvites = isExpanded
    ? acceptedInvites
    : acceptedInvites.slice(0, COLLAPSED_ROW_COUNT);
  const hiddenCount = acceptedInvites.length - visibleInvites.length;
  return (
    <Section title={t('members.invite.acceptedTitle')}>
      <RowGroup>
        {visibleInvites.map(({ id, email, role, acceptedAt }) => (
          <ListRow
            key={id}
            accessible
            title={email}
            titleLineCount={1}
            subtitle={t('members.invite.acceptedStatus', {
              role: t(`common.roles.${role}`),
              timeAgo: formatTimeAgo(acceptedAt),
            })}
            leading={<IconDisc icon="checkmark" tone="success" />}
          />
        ))}
        {hiddenCount > 0 && (
          <TextButton
            label={t('members.invite.showMore', { count: hiddenCount })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
