import type { ReactElement } from 'react';
import type { Property } from '../../api/generated';
import { Card } from '../../components/Card';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { ContactRow } from './ContactRow';
import { FactsCard } from './FactsCard';
import type { HouseSectionName } from './houseSections';

interface SectionContentProps {
  property: Property;
  name: HouseSectionName;
}

/** The stored content of a section that is not empty. */
export function SectionContent({ property, name }: SectionContentProps): ReactElement {
  if (name === 'facts') return <FactsCard property={property} />;
  if (name === 'emergencyContacts') {
    return (
      <RowGroup>
        {property.emergencyContacts.map((contact) => (
          <ContactRow key={contact.id} contact={contact} />
        ))}
      </RowGroup>
    );
  }
  return (
    <Card padded>
      <Text selectable>{property[name]}</Text>
    </Card>
  );
}
