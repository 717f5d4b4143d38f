import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Property } from '../../api/generated';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { getAmenityLabel } from '../../lib/houseFacts';
import { useToast } from '../../store/toast';
import { spacing } from '../../theme';
import { KeyFacts, listKeyFacts } from './KeyFacts';

export function FactsCard({ property }: { property: Property }): ReactElement {
  const { t } = useTranslation();
  const keyFacts = listKeyFacts(property, t);
  return (
    <RowGroup>
      {!!property.address && <AddressRow address={property.address} />}
      {keyFacts.length > 0 && <KeyFacts facts={keyFacts} />}
      {property.amenities.length > 0 && <AmenityList amenities={property.amenities} />}
    </RowGroup>
  );
}

function AddressRow({ address }: { address: string }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();

  async function copyAddress(): Promise<void> {
    await setStringAsync(address);
    toast.showSuccess(t('house.facts.addressCopied'));
  }

  return (
    <View style={styles.addressRow}>
      <Icon name="location-outline" color="textSecondary" />
      <Text selectable weight="medium" style={styles.address}>
        {address}
      </Text>
      <IconButton
        icon="copy-outline"
        color="textSecondary"
        label={t('house.facts.copyAddress')}
        onPress={copyAddress}
      />
    </View>
  );
}

function AmenityList({ amenities }: { amenities: string[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.amenities}>
      {amenities.map((amenity, index) => (
        <View key={index} style={styles.amenity}>
          <Icon name="checkmark" size={16} color="success" />
          <Text selectable variant="callout" style={styles.amenityLabel}>
            {getAmenityLabel(amenity, t)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  addressRow: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingLeft: spacing.lg,
  },
  address: { flex: 1, paddingLeft: spacing.md, paddingVertical: spacing.sm },
  amenities: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  amenity: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  amenityLabel: { flexShrink: 1 },
});
