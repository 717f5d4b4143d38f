import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { zUpdateAccountRequest } from '../../api/generated/zod.gen';
import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/FormTextField';
import { RequestError } from '../../components/RequestError';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useUpdateAccount } from '../../hooks/account';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { trimBefore } from '../../lib/validation';
import { useCurrentUser } from '../../store/session';
import { useToast } from '../../store/toast';

const profileSchema = z.object({
  displayName: trimBefore(zUpdateAccountRequest.shape.displayName.unwrap()),
});

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const { displayName } = useCurrentUser();
  const update = useUpdateAccount();
  const { control, formState, handleSubmit } = useSchemaForm(profileSchema, { displayName });
  const saveProfile = handleSubmit((values) =>
    update.mutate(values, { onSuccess: () => showSuccess(t('common.saved')) }),
  );

  return (
    <FormScreen
      onSave={saveProfile}
      isDirty={formState.isDirty}
      isSaving={update.isPending}
      isSaved={update.isSuccess}
    >
      <RequestError error={update.error} onRetry={saveProfile} />
      <Section hint={t('settings.profile.hint')}>
        <RowGroup>
          <FormTextField
            control={control}
            name="displayName"
            label={t('settings.profile.name')}
            icon="person-outline"
            autoCapitalize="words"
            autoComplete="name"
            autoCorrect={false}
            autoFocus
            returnKeyType="done"
            onSubmitEditing={saveProfile}
          />
        </RowGroup>
      </Section>
    </FormScreen>
  );
}
