import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Divider } from '../../components/Divider';
import { FormTextField } from '../../components/FormTextField';
import { ListRow } from '../../components/ListRow';
import { ModalSheet } from '../../components/ModalSheet';
import { OptionGroup } from '../../components/OptionGroup';
import { OptionRow } from '../../components/OptionRow';
import { SheetContent } from '../../components/SheetContent';
import { SheetHeader } from '../../components/SheetHeader';
import { playSelectionHaptic } from '../../lib/haptics';
import { getHeatingLabel, SUGGESTED_HEATING_KINDS } from '../../lib/houseFacts';
import type { FactsForm } from './factsForm';

const NOT_SET = '';
const OPTIONS = [NOT_SET, ...SUGGESTED_HEATING_KINDS];

export function HeatingField({ form }: { form: FactsForm }): ReactElement {
  const { t } = useTranslation();
  const heating = useWatch({ control: form.control, name: 'heating' });
  const [isCustom, setIsCustom] = useState(!OPTIONS.includes(heating));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('house.facts.heating');

  function getOptionLabel(option: string): string {
    return option === NOT_SET ? t('house.facts.heatingNotSet') : getHeatingLabel(option, t);
  }

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function selectOption(option: { value: string; isCustom: boolean }): void {
    playSelectionHaptic();
    form.setValue('heating', option.value, { shouldDirty: true });
    setIsCustom(option.isCustom);
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListRow
        title={title}
        value={isCustom ? t('house.facts.otherHeating') : getOptionLabel(heating)}
        chevron
        onPress={openSheet}
      />
      {isCustom && (
        <>
          <Divider />
          <FormTextField
            control={form.control}
            name="heating"
            label={t('house.facts.customHeating')}
            icon="flame-outline"
            returnKeyType="done"
          />
        </>
      )}
      {isSheetOpen && (
        <ModalSheet label={title} onClose={() => setIsSheetOpen(false)}>
          <SheetContent>
            <SheetHeader title={title} onClose={() => setIsSheetOpen(false)} />
            <OptionGroup label={title}>
              {OPTIONS.map((value) => (
                <OptionRow
                  key={value}
                  title={getOptionLabel(value)}
                  selected={!isCustom && value === heating}
                  onPress={() => selectOption({ value, isCustom: false })}
                />
              ))}
              <OptionRow
                title={t('house.facts.otherHeating')}
                selected={isCustom}
                onPress={() =>
                  selectOption({ value: isCustom ? heating : NOT_SET, isCustom: true })
                }
              />
            </OptionGroup>
          </SheetContent>
        </ModalSheet>
      )}
    </>
  );
}
