import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { emailInputProps } from '../../components/emailInputProps';
import { FormTextField } from '../../components/FormTextField';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useMembersQuery } from '../../hooks/members';
import { GuestPicker } from './GuestPicker';
import type { StayFormState } from './stayFormSchema';

interface GuestSectionProps {
  propertyId: string;
  form: StayFormState;
}

export function GuestSection({ propertyId, form }: GuestSectionProps): ReactElement {
  const { t } = useTranslation();
  const { data: members = [] } = useMembersQuery(propertyId);
  const guestEmail = useWatch({ control: form.control, name: 'guestEmail' });
  return (
    <Section title={t('stays.guestSection')}>
      <GuestPicker
        members={members}
        email={guestEmail}
        onChange={(email) =>
          form.setValue('guestEmail', email, { shouldDirty: true, shouldValidate: true })
        }
      />
      <RowGroup>
        <FormTextField
          {...emailInputProps}
          control={form.control}
          name="guestEmail"
          label={t('stays.guestEmail')}
          autoComplete="off"
          selectTextOnFocus
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('title')}
        />
      </RowGroup>
    </Section>
  );
}
