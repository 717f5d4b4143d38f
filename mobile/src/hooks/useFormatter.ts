import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatter, type Formatter } from '../i18n/formatter';
import { matchLocale } from '../i18n/matchLocale';

export function useFormatter(): Formatter {
  const { language } = useTranslation().i18n;
  return useMemo(() => createFormatter(matchLocale([language])), [language]);
}
