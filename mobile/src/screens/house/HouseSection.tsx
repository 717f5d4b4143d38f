import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';
import type { Property } from '../../api/generated';
import { Card } from '../../components/Card';
import { IconDisc } from '../../components/IconDisc';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { TextButton } from '../../components/TextButton';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ChecklistCard } from './ChecklistCard';
import {
  isChecklistSection,
  isSectionEmpty,
  SECTION_ICONS,
  type HouseSectionName,
} from './houseSections';
import { SectionContent } from './SectionContent';

interface HouseSectionProps extends Pick<ViewProps, 'onLayout'> {
  property: Property;
  name: HouseSectionName;
}

export function HouseSection({ property, name, onLayout }: HouseSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const canEdit = property.permissions.includes('editHouseInfo');

  function openForm(): void {
    const propertyId = property.id;
    if (name === 'facts') navigation.navigate('EditFacts', { propertyId });
    else if (name === 'emergencyContacts') navigation.navigate('EditContacts', { propertyId });
    else navigation.navigate('EditHouseText', { propertyId, field: name });
  }

  function renderContent(): ReactElement {
    if (isSectionEmpty(property, name)) {
      return (
        <Card>
          <ListRow
            leading={<IconDisc {...SECTION_ICONS[name]} />}
            title={t('house.emptyTitle')}
            subtitle={canEdit ? t(`house.suggestions.${name}`) : t('house.emptyReadOnly')}
            onPress={canEdit && isOnline ? openForm : undefined}
          />
        </Card>
      );
    }
    if (isChecklistSection(name)) return <ChecklistCard property={property} name={name} />;
    return <SectionContent property={property} name={name} />;
  }

  const editButton = canEdit && (
    <TextButton
      label={t('common.edit')}
      accessibilityLabel={t(`house.edit.${name}`)}
      disabled={!isOnline}
      onPress={openForm}
    />
  );
  return (
    <Section title={t(`house.sections.${name}`)} action={editButton} onLayout={onLayout}>
      {renderContent()}
    </Section>
  );
}
