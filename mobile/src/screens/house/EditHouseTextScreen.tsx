import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import type { Property } from '../../api/generated';
import { zUpdateHouseInfoRequest } from '../../api/generated/zod.gen';
import { FormTextField } from '../../components/FormTextField';
import { Hint } from '../../components/Hint';
import { PropertyLoader } from '../../components/PropertyLoader';
import { RowGroup } from '../../components/RowGroup';
import { useHouseSectionEditor, type HouseSectionFields } from '../../hooks/useHouseSectionEditor';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { trimBefore } from '../../lib/validation';
import type { AppScreenProps, HouseTextField } from '../../navigation/routes';
import { isChecklistSection } from './houseSections';
import { SectionForm } from './SectionForm';

export function EditHouseTextScreen({
  navigation,
  route,
}: AppScreenProps<'EditHouseText'>): ReactElement {
  const { t } = useTranslation();
  const { propertyId, field } = route.params;
  const title = t(`house.sections.${field}`);
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <PropertyLoader propertyId={propertyId}>
      {(property) => <HouseTextForm property={property} field={field} />}
    </PropertyLoader>
  );
}

function createTextSchema(field: HouseTextField): z.ZodType<HouseSectionFields, { text: string }> {
  return z
    .object({ text: trimBefore(zUpdateHouseInfoRequest.shape[field]) })
    .transform(({ text }) => ({ [field]: text }));
}

interface HouseTextFormProps {
  property: Property;
  field: HouseTextField;
}

function HouseTextForm({ property, field }: HouseTextFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(createTextSchema(field), { text: property[field] ?? '' });
  const editor = useHouseSectionEditor(property, (stored) => ({ [field]: stored[field] ?? '' }));

  return (
    <SectionForm name={field} form={form} editor={editor}>
      {isChecklistSection(field) && <Hint>{t('house.checklist.hint')}</Hint>}
      <RowGroup>
        <FormTextField
          control={form.control}
          name="text"
          label={t(`house.sections.${field}`)}
          placeholder={t(`house.suggestions.${field}`)}
          autoFocus
          multiline
          scrollEnabled={false}
          style={styles.input}
        />
      </RowGroup>
    </SectionForm>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 280 } });
