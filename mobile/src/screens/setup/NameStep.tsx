import { useMutation } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { getErrorResponse } from '../../api/failure';
import type { Property } from '../../api/generated';
import { zCreatePropertyRequest } from '../../api/generated/zod.gen';
import { CabinIllustration } from '../../components/CabinIllustration';
import { Card } from '../../components/Card';
import { FormTextField } from '../../components/FormTextField';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useCreateProperty, useUpdatePropertySettings } from '../../hooks/properties';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { getCoverScene } from '../../lib/scenes';
import { trimBefore } from '../../lib/validation';
import { SetupStep } from './SetupStep';

const nameSchema = z.object({ name: trimBefore(zCreatePropertyRequest.shape.name) });

interface NameStepProps {
  propertyId: string;
  isCreated: boolean;
  isActive: boolean;
  onComplete: (property: Property) => void;
}

export function NameStep({
  propertyId,
  isCreated,
  isActive,
  onComplete,
}: NameStepProps): ReactElement | null {
  const { t } = useTranslation();
  const form = useSchemaForm(nameSchema, { name: '' });
  const createProperty = useCreateProperty();
  const updateSettings = useUpdatePropertySettings(propertyId);
  const mutation = useMutation({ mutationFn: saveName });
  useDiscardConfirmation(form.formState.isDirty && !isCreated);

  async function saveName(name: string): Promise<Property> {
    if (isCreated) return updateSettings.mutateAsync({ name });
    try {
      const timezone = getCalendars()[0].timeZone ?? 'UTC';
      return await createProperty.mutateAsync({ id: propertyId, name, timezone });
    } catch (error) {
      if (getErrorResponse(error)?.code !== 'id_conflict') throw error;
      // An attempt whose response was lost has created the property under an earlier name.
      return updateSettings.mutateAsync({ name });
    }
  }

  if (!isActive) return null;
  const submitName = form.handleSubmit(({ name }) =>
    mutation.mutate(name, { onSuccess: onComplete }),
  );
  return (
    <SetupStep
      title={t('setup.name.title')}
      subtitle={t('setup.name.subtitle')}
      onNext={submitName}
      isSaving={mutation.isPending}
      error={mutation.error}
    >
      <Section hint={t('setup.name.timeZoneHint')}>
        <RowGroup>
          <FormTextField
            control={form.control}
            name="name"
            label={t('setup.name.label')}
            icon="home-outline"
            autoFocus
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="next"
            onSubmitEditing={() => submitName()}
          />
        </RowGroup>
      </Section>
      <Card>
        <CabinIllustration scene={getCoverScene(propertyId)} style={styles.illustration} />
      </Card>
    </SetupStep>
  );
}

const styles = StyleSheet.create({ illustration: { width: '100%', aspectRatio: 16 / 9 } });
