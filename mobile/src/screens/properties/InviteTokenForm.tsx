import * as Clipboard from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { zRedeemInviteRequest } from '../../api/generated/zod.gen';
import { EmptyState } from '../../components/EmptyState';
import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/FormTextField';
import { RequestError } from '../../components/RequestError';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { TextButton } from '../../components/TextButton';
import { useRedeemInvite } from '../../hooks/inviteAcceptance';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { findInviteToken } from '../../lib/deepLinks';
import { useCurrentUser } from '../../store/session';
import { useToast } from '../../store/toast';

const formSchema = z.object({
  token: z.preprocess(
    (text: string) => findInviteToken(text) ?? text.trim(),
    zRedeemInviteRequest.shape.token,
  ),
});

/** Takes an invite's token, or a link that contains it. */
export function InviteTokenForm(): ReactElement {
  const { t } = useTranslation();
  const { email } = useCurrentUser();
  const toast = useToast();
  const redemption = useRedeemInvite();
  const form = useSchemaForm(formSchema, { token: '' });
  const submitForm = form.handleSubmit((body) =>
    redemption.mutate(body, {
      onSuccess: () => toast.showSuccess(t('properties.redeem.accepted')),
    }),
  );

  async function pasteToken(): Promise<void> {
    const text = await Clipboard.getStringAsync();
    if (text) form.setValue('token', text, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormScreen
      onSave={submitForm}
      saveLabel={t('properties.redeem.submit')}
      isDirty={form.formState.isDirty}
      isSaving={redemption.isPending}
      isSaved={redemption.isSuccess}
    >
      <EmptyState
        icon="mail-open-outline"
        tone="success"
        title={t('properties.redeem.heading')}
        message={t('properties.redeem.message')}
      />
      <Section hint={t('properties.redeem.hint', { email })}>
        <RowGroup>
          <FormTextField
            control={form.control}
            name="token"
            label={t('properties.redeem.label')}
            icon="key-outline"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="go"
            onSubmitEditing={submitForm}
            trailing={<TextButton label={t('properties.redeem.paste')} onPress={pasteToken} />}
          />
        </RowGroup>
        <RequestError error={redemption.error} onRetry={submitForm} />
      </Section>
    </FormScreen>
  );
}
