import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { MAX_YEAR, MIN_YEAR } from '../../lib/months';
import { spacing } from '../../theme';

interface YearHeaderProps {
  year: number;
  onYearChange: (year: number) => void;
}

export function YearHeader({ year, onYearChange }: YearHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <Text role="heading" accessibilityLiveRegion="polite" variant="title" style={styles.title}>
        {year}
      </Text>
      <IconButton
        icon="chevron-back"
        color="accent"
        label={t('year.previous')}
        disabled={year <= MIN_YEAR}
        onPress={() => onYearChange(year - 1)}
      />
      <IconButton
        icon="chevron-forward"
        color="accent"
        label={t('year.next')}
        disabled={year >= MAX_YEAR}
        onPress={() => onYearChange(year + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.sm,
    marginRight: -spacing.md,
  },
  title: { flex: 1 },
});
