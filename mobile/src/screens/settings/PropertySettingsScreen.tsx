import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Property } from '../../api/generated';
import { zCreatePropertyRequest } from '../../api/generated/zod.gen';
import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/FormTextField';
import { PropertyLoader } from '../../components/PropertyLoader';
import { RequestError } from '../../components/RequestError';
import { RowGroup } from '../../components/RowGroup';
import { useUpdatePropertySettings } from '../../hooks/properties';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { trimBefore } from '../../lib/validation';
import type { AppScreenProps } from '../../navigation/routes';
import { useToast } from '../../store/toast';
import { TimeZonePicker } from './TimeZonePicker';

const settingsSchema = z.object({
  name: trimBefore(zCreatePropertyRequest.shape.name),
  timezone: zCreatePropertyRequest.shape.timezone,
});

export function PropertySettingsScreen({
  route,
}: AppScreenProps<'PropertySettings'>): ReactElement {
  return (
    <PropertyLoader propertyId={route.params.propertyId}>
      {(property) => <PropertySettingsForm property={property} />}
    </PropertyLoader>
  );
}

function PropertySettingsForm({ property }: { property: Property }): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const update = useUpdatePropertySettings(property.id);
  const { control, formState, handleSubmit } = useSchemaForm(settingsSchema, {
    name: property.name,
    timezone: property.timezone,
  });
  const { isDirty, dirtyFields } = formState;

  const saveSettings = handleSubmit(({ name, timezone }) => {
    // An unchanged field is omitted, so that it cannot overwrite another owner's change.
    const changes = {
      name: dirtyFields.name ? name : undefined,
      timezone: dirtyFields.timezone ? timezone : undefined,
    };
    update.mutate(changes, { onSuccess: () => showSuccess(t('common.saved')) });
  });

  return (
    <FormScreen
      onSave={saveSettings}
      isDirty={isDirty}
      isSaving={update.isPending}
      isSaved={update.isSuccess}
    >
      <RequestError error={update.error} onRetry={saveSettings} />
      <RowGroup>
        <FormTextField
          control={control}
          name="name"
          label={t('settings.property.name')}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
        />
      </RowGroup>
      <Controller
        control={control}
        name="timezone"
        render={({ field }) => <TimeZonePicker value={field.value} onChange={field.onChange} />}
      />
    </FormScreen>
  );
}
