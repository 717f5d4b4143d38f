import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Property } from '../api/generated';
import { useMembersQuery } from '../hooks/members';
import { useLeaveProperty } from '../hooks/properties';
import { useConfirmation } from '../hooks/useConfirmation';
import { useIsOnline } from '../hooks/useIsOnline';
import { isOnlyOwner } from '../lib/members';
import { useCurrentUser } from '../store/session';
import { Card } from './Card';
import { ListRow } from './ListRow';
import { RequestError } from './RequestError';
import { Section } from './Section';
import { Spinner } from './Spinner';

export function LeavePropertySection({ property }: { property: Property }): ReactElement | null {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const requestConfirmation = useConfirmation();
  const leaveMutation = useLeaveProperty(property);
  const members = useMembersQuery(property.id).data ?? [];
  const membership = members.find(({ userId }) => userId === user.id);
  if (!membership) return null;

  async function leaveProperty(membershipId: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('members.leave.title', { property: property.name }),
      message: t('members.leave.message'),
      confirmLabel: t('members.leave.confirm'),
      destructive: true,
    });
    if (isConfirmed) leaveMutation.mutate(membershipId);
  }

  const isBlocked = isOnlyOwner(membership, members);
  return (
    <Section hint={isBlocked ? t('members.onlyOwner') : undefined}>
      <RequestError
        error={leaveMutation.error}
        onRetry={() => leaveMutation.mutate(membership.id)}
      />
      <Card>
        <ListRow
          title={t('members.leave.action')}
          titleColor="danger"
          trailing={leaveMutation.isPending && <Spinner />}
          disabled={!isOnline || isBlocked || leaveMutation.isPending}
          onPress={() => leaveProperty(membership.id)}
        />
      </Card>
    </Section>
  );
}
