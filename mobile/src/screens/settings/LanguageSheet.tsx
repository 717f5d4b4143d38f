import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Locale } from '../../api/generated';
import { zLocale } from '../../api/generated/zod.gen';
import { ModalSheet } from '../../components/ModalSheet';
import { OptionGroup } from '../../components/OptionGroup';
import { OptionRow } from '../../components/OptionRow';
import { SheetContent } from '../../components/SheetContent';
import { SheetHeader } from '../../components/SheetHeader';
import { languages } from '../../i18n/languages';

interface LanguageSheetProps {
  value: Locale;
  onChange: (locale: Locale) => void;
  onClose: () => void;
}

export function LanguageSheet({ value, onChange, onClose }: LanguageSheetProps): ReactElement {
  const { t } = useTranslation();
  const title = t('settings.language');

  function selectLocale(locale: Locale): void {
    onClose();
    if (locale !== value) onChange(locale);
  }

  return (
    <ModalSheet label={title} onClose={onClose}>
      <SheetContent>
        <SheetHeader title={title} onClose={onClose} />
        <OptionGroup label={title}>
          {zLocale.options.map((locale) => (
            <OptionRow
              key={locale}
              title={languages[locale].name}
              selected={locale === value}
              onPress={() => selectLocale(locale)}
            />
          ))}
        </OptionGroup>
      </SheetContent>
    </ModalSheet>
  );
}
