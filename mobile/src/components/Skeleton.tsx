import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';

/** Groups placeholder shapes into one loading indicator for screen readers. */
export function Skeleton(props: Pick<ViewProps, 'children' | 'style'>): ReactElement {
  const { t } = useTranslation();
  return <View accessible role="progressbar" aria-label={t('common.loading')} {...props} />;
}
