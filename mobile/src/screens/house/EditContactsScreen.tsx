import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Property } from '../../api/generated';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { PropertyLoader } from '../../components/PropertyLoader';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { TextButton } from '../../components/TextButton';
import { useHouseSectionEditor } from '../../hooks/useHouseSectionEditor';
import { MAX_CONTACT_COUNT } from '../../lib/limits';
import type { AppScreenProps } from '../../navigation/routes';
import { BLANK_CONTACT, selectContacts, useContactsForm, type ContactsForm } from './contactsForm';
import { SectionForm } from './SectionForm';

export function EditContactsScreen({ route }: AppScreenProps<'EditContacts'>): ReactElement {
  return (
    <PropertyLoader propertyId={route.params.propertyId}>
      {(property) => <EditContactsForm property={property} />}
    </PropertyLoader>
  );
}

function EditContactsForm({ property }: { property: Property }): ReactElement {
  const { t } = useTranslation();
  const form = useContactsForm(property);
  const editor = useHouseSectionEditor(property, selectContacts);
  const contacts = useFieldArray({ control: form.control, name: 'emergencyContacts' });
  const isAtLimit = contacts.fields.length >= MAX_CONTACT_COUNT;

  return (
    <SectionForm name="emergencyContacts" form={form} editor={editor}>
      {contacts.fields.map(({ id }, index) => (
        <ContactFields key={id} form={form} index={index} onRemove={() => contacts.remove(index)} />
      ))}
      <Section
        hint={isAtLimit ? t('house.contacts.limit', { limit: MAX_CONTACT_COUNT }) : undefined}
      >
        <Button
          icon="add"
          variant="secondary"
          label={t('house.contacts.add')}
          disabled={isAtLimit}
          onPress={() => contacts.append(BLANK_CONTACT)}
        />
      </Section>
    </SectionForm>
  );
}

interface ContactFieldsProps {
  form: ContactsForm;
  index: number;
  onRemove: () => void;
}

function ContactFields({ form, index, onRemove }: ContactFieldsProps): ReactElement {
  const { t } = useTranslation();
  const position = index + 1;
  const removeButton = (
    <TextButton
      label={t('house.contacts.remove')}
      accessibilityLabel={t('house.contacts.removeContact', { position })}
      color="danger"
      onPress={onRemove}
    />
  );
  return (
    <Section title={t('house.contacts.title', { position })} action={removeButton}>
      <RowGroup>
        <FormTextField
          control={form.control}
          name={`emergencyContacts.${index}.label`}
          label={t('house.contacts.label')}
          icon="person-outline"
          autoCapitalize="words"
          autoComplete="off"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus(`emergencyContacts.${index}.phone`)}
        />
        <FormTextField
          control={form.control}
          name={`emergencyContacts.${index}.phone`}
          label={t('house.contacts.phone')}
          icon="call-outline"
          inputMode="tel"
          autoComplete="off"
        />
        <FormTextField
          control={form.control}
          name={`emergencyContacts.${index}.note`}
          label={t('house.contacts.note')}
          icon="document-text-outline"
          returnKeyType="done"
        />
      </RowGroup>
    </Section>
  );
}
