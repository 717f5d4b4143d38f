import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PropertyReference } from '../../api/generated';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useAppNavigation } from '../../hooks/useAppNavigation';

/** The properties that prevent account deletion, each with the two ways to resolve that. */
export function BlockingProperties({
  properties,
}: {
  properties: PropertyReference[];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <EmptyState
        icon="key-outline"
        tone="warning"
        title={t('settings.deleteAccount.blockedHeading')}
        message={t('settings.deleteAccount.blockedMessage', { count: properties.length })}
      />
      {properties.map(({ id: propertyId, name }) => (
        <Section key={propertyId} title={name}>
          <RowGroup>
            <ListRow
              title={t('settings.deleteAccount.chooseOwner')}
              aria-label={t('settings.deleteAccount.chooseOwnerLabel', { property: name })}
              chevron
              onPress={() => navigation.navigate('Members', { propertyId })}
            />
            <ListRow
              title={t('settings.deleteProperty.title')}
              aria-label={t('settings.deleteAccount.deletePropertyLabel', { property: name })}
              titleColor="danger"
              chevron
              onPress={() => navigation.navigate('DeleteProperty', { propertyId })}
            />
          </RowGroup>
        </Section>
      ))}
    </>
  );
}
