import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatter, type Formatter } from '../i18n/formatter';
import { getCurrentLocale } from '../i18n/i18n';

export function useFormatter(): Formatter {
  const { t } = useTranslation();
  const locale = getCurrentLocale();
  return useMemo(() => createFormatter(t, locale), [t, locale]);
}
