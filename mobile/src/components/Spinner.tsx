import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useColors } from '../store/palette';
import type { ColorName } from '../theme';

export function Spinner({ color = 'accent' }: { color?: ColorName }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return <ActivityIndicator accessibilityLabel={t('common.loading')} color={colors[color]} />;
}
