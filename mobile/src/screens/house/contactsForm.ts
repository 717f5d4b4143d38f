import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { Property } from '../../api/generated';
import { zEmergencyContactInput } from '../../api/generated/zod.gen';
import type { HouseSectionFields } from '../../hooks/useHouseSectionEditor';
import { useSchemaForm } from '../../hooks/useSchemaForm';

export const BLANK_CONTACT = { label: '', phone: '', note: '' };

type ContactValues = typeof BLANK_CONTACT;
type ContactsValues = { emergencyContacts: ContactValues[] };
export type ContactsForm = UseFormReturn<ContactsValues, unknown, HouseSectionFields>;

/** Returns null for a contact that was left blank, which is dropped instead of rejected. */
function trimContact({ label, phone, note }: ContactValues): ContactValues | null {
  const contact = { label: label.trim(), phone: phone.trim(), note: note.trim() };
  return Object.values(contact).some(Boolean) ? contact : null;
}

const contactsSchema: z.ZodType<HouseSectionFields, ContactsValues> = z.object({
  emergencyContacts: z
    .array(z.preprocess(trimContact, zEmergencyContactInput.nullable()))
    .transform((contacts) => contacts.filter((contact) => contact !== null)),
});

export function selectContacts(property: Property): ContactsValues {
  return {
    emergencyContacts: property.emergencyContacts.map(({ label, phone, note }) => ({
      label,
      phone,
      note: note ?? '',
    })),
  };
}

export function useContactsForm(property: Property): ContactsForm {
  const hasContacts = property.emergencyContacts.length > 0;
  return useSchemaForm(
    contactsSchema,
    hasContacts ? selectContacts(property) : { emergencyContacts: [BLANK_CONTACT] },
  );
}
