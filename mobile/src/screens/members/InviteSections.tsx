import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../components/QueryFallback';
import { Section } from '../../components/Section';
import { SkeletonRows } from '../../components/SkeletonRows';
import { useInvitesQuery } from '../../hooks/invites';
import { AcceptedInvites } from './AcceptedInvites';
import { PendingInviteCard } from './PendingInviteCard';

interface InviteSectionsProps {
  propertyId: string;
  /** Shown when no invite is pending. */
  emptyState: ReactNode;
}

export function InviteSections({ propertyId, emptyState }: InviteSectionsProps): ReactElement {
  const { t } = useTranslation();
  const invitesQuery = useInvitesQuery(propertyId);
  const invites = invitesQuery.data;
  if (!invites) {
    return (
      <Section title={t('members.invite.pendingTitle')}>
        <QueryFallback query={invitesQuery} skeleton={<SkeletonRows rowCount={1} />} />
      </Section>
    );
  }

  const pendingInvites = invites.filter(({ status }) => status === 'pending');
  return (
    <>
      {pendingInvites.length === 0 ? (
        emptyState
      ) : (
        <Section title={t('members.invite.pendingTitle')}>
          {pendingInvites.map((invite) => (
            <PendingInviteCard key={invite.id} invite={invite} />
          ))}
        </Section>
      )}
      <AcceptedInvites invites={invites} />
    </>
  );
}
