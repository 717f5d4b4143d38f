import { useState, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getErrorResponse } from '../../api/failure';
import type { Property } from '../../api/generated';
import { BookingWindowPicker } from '../../components/BookingWindowPicker';
import { Button } from '../../components/Button';
import { emailInputProps } from '../../components/emailInputProps';
import { FormTextField } from '../../components/FormTextField';
import { RequestError } from '../../components/RequestError';
import { RolePicker } from '../../components/RolePicker';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useCreateInvite } from '../../hooks/invites';
import { useUpdatePropertySettings } from '../../hooks/properties';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useDiscardDialog } from '../../hooks/useDiscardConfirmation';
import { useInviteForm, type InviteValues } from '../../hooks/useInviteForm';
import { useInviteToast } from '../../hooks/useInviteToast';
import { useIsOnline } from '../../hooks/useIsOnline';
import { InvitedList } from './InvitedList';
import { SetupStep } from './SetupStep';

interface InvitesStepProps {
  property: Property;
  isActive: boolean;
  onComplete: () => void;
}

export function InvitesStep({
  property,
  isActive,
  onComplete,
}: InvitesStepProps): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const requestConfirmation = useConfirmation();
  const confirmDiscard = useDiscardDialog();
  const showInviteToast = useInviteToast();
  const form = useInviteForm();
  const createInvite = useCreateInvite();
  const updateSettings = useUpdatePropertySettings(property.id);
  const [bookingWindowMonths, setBookingWindowMonths] = useState(property.bookingWindowMonths);
  const submitInvite = form.handleSubmit((values) => sendInvite(values));

  function getTypedEmail(): string {
    return form.getValues('email').trim();
  }

  function sendInvite({ email, role }: InviteValues, onSent?: () => void): void {
    createInvite.mutate(
      { propertyId: property.id, email, role },
      {
        onSuccess: (invite) => {
          showInviteToast(invite);
          form.reset({ email: '', role });
          onSent?.();
        },
        onError: (error) => {
          // An attempt whose response was lost has created the invite.
          if (getErrorResponse(error)?.code === 'invite_already_pending') onSent?.();
        },
      },
    );
  }

  function saveWindowAndComplete(): void {
    updateSettings.mutate({ bookingWindowMonths }, { onSuccess: onComplete });
  }

  function finishStep(): void {
    if (!getTypedEmail()) return saveWindowAndComplete();
    void form.handleSubmit((values) => sendInvite(values, saveWindowAndComplete))();
  }

  async function confirmSkip(): Promise<boolean> {
    const email = getTypedEmail();
    if (!email) return bookingWindowMonths === property.bookingWindowMonths || confirmDiscard();
    return requestConfirmation({
      title: t('setup.skipInvite.title', { email }),
      message: t('setup.skipInvite.message'),
      confirmLabel: t('setup.skip'),
    });
  }

  async function skipStep(): Promise<void> {
    if (await confirmSkip()) onComplete();
  }

  if (!isActive) return null;
  return (
    <SetupStep
      title={t('setup.invites.title', { name: property.name })}
      subtitle={t('setup.invites.subtitle')}
      nextLabel={t('setup.finish')}
      onNext={finishStep}
      onSkip={skipStep}
      isSaving={createInvite.isPending || updateSettings.isPending}
      error={updateSettings.error}
    >
      <Section title={t('common.bookingWindow')} hint={t('setup.invites.bookingWindowHint')}>
        <BookingWindowPicker value={bookingWindowMonths} onChange={setBookingWindowMonths} />
      </Section>
      <InvitedList propertyId={property.id} />
      <Section title={t('setup.invites.sectionTitle')}>
        <RowGroup>
          <FormTextField
            {...emailInputProps}
            control={form.control}
            name="email"
            label={t('common.email')}
            autoComplete="off"
            returnKeyType="done"
          />
        </RowGroup>
        <RequestError error={createInvite.error} onRetry={submitInvite} />
        <Controller
          control={form.control}
          name="role"
          render={({ field }) => <RolePicker value={field.value} onChange={field.onChange} />}
        />
        <Button
          icon="paper-plane-outline"
          variant="secondary"
          label={t('members.invite.send')}
          loading={createInvite.isPending}
          disabled={!isOnline}
          onPress={submitInvite}
        />
      </Section>
    </SetupStep>
  );
}
