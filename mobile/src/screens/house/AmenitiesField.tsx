import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { FormTextField } from '../../components/FormTextField';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { TextButton } from '../../components/TextButton';
import { toggleItem } from '../../lib/arrays';
import { playSelectionHaptic } from '../../lib/haptics';
import { addAmenity, getAmenityLabel, SUGGESTED_AMENITIES } from '../../lib/houseFacts';
import { MAX_AMENITY_COUNT } from '../../lib/limits';
import { spacing } from '../../theme';
import type { FactsForm } from './factsForm';

export function AmenitiesField({ form }: { form: FactsForm }): ReactElement {
  const { t } = useTranslation();
  const amenities = useWatch({ control: form.control, name: 'amenities' });
  // A deselected custom amenity keeps its chip, so that a mistaken tap can be undone.
  const [options, setOptions] = useState(new Set([...SUGGESTED_AMENITIES, ...amenities]));
  const [isInputVisible, setIsInputVisible] = useState(!!form.getValues('customAmenity'));
  const isAtLimit = amenities.length >= MAX_AMENITY_COUNT;

  function setAmenities(nextAmenities: string[]): void {
    playSelectionHaptic();
    form.setValue('amenities', nextAmenities, { shouldDirty: true });
    setOptions(new Set([...options, ...nextAmenities]));
  }

  async function addCustomAmenity(): Promise<void> {
    if (!(await form.trigger('customAmenity'))) return;
    setAmenities(addAmenity(amenities, form.getValues('customAmenity'), t));
    form.setValue('customAmenity', '', { shouldDirty: true });
    setIsInputVisible(false);
  }

  return (
    <Section
      title={t('house.facts.amenities')}
      hint={isAtLimit ? t('house.facts.amenityLimit', { limit: MAX_AMENITY_COUNT }) : undefined}
    >
      <View style={styles.chips}>
        {[...options].map((amenity) => (
          <Chip
            key={amenity}
            label={getAmenityLabel(amenity, t)}
            selected={amenities.includes(amenity)}
            disabled={isAtLimit && !amenities.includes(amenity)}
            onPress={() => setAmenities(toggleItem(amenities, amenity))}
          />
        ))}
        {!isInputVisible && (
          <Chip
            icon="add"
            label={t('house.facts.addCustomAmenity')}
            disabled={isAtLimit}
            onPress={() => setIsInputVisible(true)}
          />
        )}
      </View>
      {isInputVisible && (
        <RowGroup>
          <FormTextField
            control={form.control}
            name="customAmenity"
            label={t('house.facts.customAmenity')}
            icon="add"
            autoFocus
            returnKeyType="done"
            onSubmitEditing={isAtLimit ? undefined : addCustomAmenity}
            trailing={
              <TextButton
                label={t('house.facts.addAmenity')}
                disabled={isAtLimit}
                onPress={addCustomAmenity}
              />
            }
          />
        </RowGroup>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginTop: -spacing.xs },
});
