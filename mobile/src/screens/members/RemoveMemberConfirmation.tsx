import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Member } from '../../api/generated';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { OfflineBanner } from '../../components/OfflineBanner';
import { RequestError } from '../../components/RequestError';
import { SheetHeader } from '../../components/SheetHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { useRemoveMember } from '../../hooks/members';
import { useToast } from '../../store/toast';

interface RemoveMemberConfirmationProps {
  propertyId: string;
  member: Member;
  disabled: boolean;
  onCancel: () => void;
  onClose: () => void;
}

/** Part of the sheet, because a system dialog cannot hold a switch. */
export function RemoveMemberConfirmation({
  propertyId,
  member,
  disabled,
  onCancel,
  onClose,
}: RemoveMemberConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const [resetFeed, setResetFeed] = useState(true);
  const removal = useRemoveMember(propertyId, member.id);

  function removeMember(): void {
    removal.mutate(
      { resetFeed },
      {
        onSuccess: () => {
          onClose();
          showSuccess(t('members.remove.done', { name: member.displayName }));
        },
      },
    );
  }

  return (
    <>
      <SheetHeader
        title={t('members.remove.title', { name: member.displayName })}
        onClose={onClose}
      />
      <OfflineBanner />
      <Text color="textSecondary">{t('members.remove.message')}</Text>
      <Card>
        <SwitchRow
          title={t('members.remove.resetFeed')}
          subtitle={t(resetFeed ? 'members.remove.resetFeedOn' : 'members.remove.resetFeedOff')}
          value={resetFeed}
          onChange={setResetFeed}
          disabled={removal.isPending}
        />
      </Card>
      <RequestError error={removal.error} onRetry={removeMember} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('common.cancel')}
          disabled={removal.isPending}
          onPress={onCancel}
        />
        <Button
          variant="danger"
          label={t('members.remove.confirm')}
          loading={removal.isPending}
          disabled={disabled}
          onPress={removeMember}
        />
      </ButtonRow>
    </>
  );
}
