import type { ReactElement } from 'react';
import type { Property } from '../../api/generated';
import { PropertyLoader } from '../../components/PropertyLoader';
import { useHouseSectionEditor } from '../../hooks/useHouseSectionEditor';
import type { AppScreenProps } from '../../navigation/routes';
import { FactsFields } from './FactsFields';
import { selectFacts, useFactsForm } from './factsForm';
import { SectionForm } from './SectionForm';

export function EditFactsScreen({ route }: AppScreenProps<'EditFacts'>): ReactElement {
  return (
    <PropertyLoader propertyId={route.params.propertyId}>
      {(property) => <EditFactsForm property={property} />}
    </PropertyLoader>
  );
}

function EditFactsForm({ property }: { property: Property }): ReactElement {
  const form = useFactsForm(property);
  const editor = useHouseSectionEditor(property, selectFacts);
  return (
    <SectionForm name="facts" form={form} editor={editor}>
      <FactsFields form={form} />
    </SectionForm>
  );
}
