import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Property } from '../../api/generated';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { PropertyLoader } from '../../components/PropertyLoader';
import { RequestError } from '../../components/RequestError';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useDeleteProperty } from '../../hooks/properties';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { AppScreenProps } from '../../navigation/routes';
import { ElevationContext } from '../../store/palette';

export function DeletePropertyScreen({ route }: AppScreenProps<'DeleteProperty'>): ReactElement {
  return (
    <PropertyLoader propertyId={route.params.propertyId}>
      {(property) => (
        <ElevationContext value>
          <Screen>
            <DeletePropertyForm property={property} />
          </Screen>
        </ElevationContext>
      )}
    </PropertyLoader>
  );
}

/** Keyboards differ in capitalization and in the apostrophe that they insert. */
function normalizeName(name: string): string {
  return name.trim().toLowerCase().replace(/[‘’]/g, "'");
}

function DeletePropertyForm({ property }: { property: Property }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [typedName, setTypedName] = useState('');
  const deletion = useDeleteProperty(property);
  const deleteProperty = (): void => deletion.mutate();

  return (
    <>
      <Banner icon="warning-outline" tone="danger">
        {t('settings.deleteProperty.message')}
      </Banner>
      <Section>
        <Text selectable>
          {t('settings.deleteProperty.instruction', { property: property.name })}
        </Text>
        <Card>
          <TextField
            label={t('settings.property.name')}
            value={typedName}
            onChangeText={setTypedName}
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
          />
        </Card>
      </Section>
      <RequestError error={deletion.error} onRetry={deleteProperty} />
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('settings.deleteProperty.confirm')}
        loading={deletion.isPending}
        disabled={!isOnline || normalizeName(typedName) !== normalizeName(property.name)}
        onPress={deleteProperty}
      />
    </>
  );
}
