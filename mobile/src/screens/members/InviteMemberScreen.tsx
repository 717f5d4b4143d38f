import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { emailInputProps } from '../../components/emailInputProps';
import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/FormTextField';
import { RequestError } from '../../components/RequestError';
import { RolePicker } from '../../components/RolePicker';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useCreateInvite } from '../../hooks/invites';
import { useInviteForm } from '../../hooks/useInviteForm';
import { useInviteToast } from '../../hooks/useInviteToast';
import type { AppScreenProps } from '../../navigation/routes';

export function InviteMemberScreen({ route }: AppScreenProps<'InviteMember'>): ReactElement {
  const { propertyId } = route.params;
  const { t } = useTranslation();
  const showInviteToast = useInviteToast();
  const creation = useCreateInvite();
  const { control, formState, handleSubmit } = useInviteForm();
  const sendInvite = handleSubmit((values) =>
    creation.mutate({ propertyId, ...values }, { onSuccess: showInviteToast }),
  );

  return (
    <FormScreen
      onSave={sendInvite}
      saveLabel={t('members.invite.send')}
      isDirty={formState.isDirty}
      isSaving={creation.isPending}
      isSaved={creation.isSuccess}
    >
      <RequestError error={creation.error} onRetry={sendInvite} />
      <Section hint={t('members.invite.emailHint')}>
        <RowGroup>
          <FormTextField
            {...emailInputProps}
            control={control}
            name="email"
            label={t('common.email')}
            // Autofill would offer the user's own address.
            autoComplete="off"
            autoFocus
            returnKeyType="done"
          />
        </RowGroup>
      </Section>
      <Section title={t('members.role')}>
        <Controller
          control={control}
          name="role"
          render={({ field }) => <RolePicker value={field.value} onChange={field.onChange} />}
        />
      </Section>
    </FormScreen>
  );
}
