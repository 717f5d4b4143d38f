import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Member, Role } from '../../api/generated';
import { Avatar } from '../../components/Avatar';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { OfflineBanner } from '../../components/OfflineBanner';
import { RequestError } from '../../components/RequestError';
import { RolePicker } from '../../components/RolePicker';
import { SheetHeader } from '../../components/SheetHeader';
import { useChangeRole } from '../../hooks/members';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useCurrentUser } from '../../store/session';
import { useToast } from '../../store/toast';

interface MemberActionsProps {
  propertyId: string;
  member: Member;
  isOnlyOwner: boolean;
  disabled: boolean;
  onRemove: () => void;
  onClose: () => void;
}

export function MemberActions({
  propertyId,
  member,
  isOnlyOwner,
  disabled,
  onRemove,
  onClose,
}: MemberActionsProps): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const requestConfirmation = useConfirmation();
  const isCurrentUser = useCurrentUser().id === member.userId;
  const roleChange = useChangeRole(propertyId, member.id);

  function saveRole(role: Role): void {
    roleChange.mutate(role, {
      onSuccess: () => {
        onClose();
        showSuccess(t('members.roleChanged'));
      },
    });
  }

  /** Asks only before a change that the user may be unable to undo. */
  async function confirmRole(role: Role): Promise<boolean> {
    if (isCurrentUser) {
      return requestConfirmation({
        title: t('members.demote.title'),
        message: t('members.demote.message'),
        confirmLabel: t('members.demote.confirm'),
        destructive: true,
      });
    }
    if (role !== 'owner') return true;
    return requestConfirmation({
      title: t('members.promote.title', { name: member.displayName }),
      message: t('members.promote.message'),
      confirmLabel: t('members.promote.confirm'),
    });
  }

  async function selectRole(role: Role): Promise<void> {
    if (await confirmRole(role)) saveRole(role);
  }

  return (
    <>
      <SheetHeader
        title={member.displayName}
        subtitle={member.email}
        leading={<Avatar name={member.displayName} colorIndex={member.colorIndex} size={48} />}
        onClose={onClose}
      />
      <OfflineBanner />
      {isOnlyOwner && isCurrentUser && (
        <Banner icon="key-outline" tone="accent">
          {t('members.onlyOwner')}
        </Banner>
      )}
      {roleChange.isError && (
        <RequestError error={roleChange.error} onRetry={() => saveRole(roleChange.variables)} />
      )}
      <RolePicker
        value={roleChange.isPending ? roleChange.variables : member.role}
        onChange={selectRole}
        disabled={disabled || isOnlyOwner || roleChange.isPending}
      />
      {!isCurrentUser && (
        <Button
          variant="danger"
          icon="person-remove-outline"
          label={t('members.remove.action')}
          disabled={disabled || roleChange.isPending}
          onPress={onRemove}
        />
      )}
    </>
  );
}
