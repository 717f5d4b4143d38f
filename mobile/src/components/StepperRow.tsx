import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { playSelectionHaptic } from '../lib/haptics';
import { spacing } from '../theme';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Text } from './Text';

interface StepperRowProps {
  title: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
}

export function StepperRow({ title, value, onChange, min, max }: StepperRowProps): ReactElement {
  const { t } = useTranslation();

  function changeValue(step: number): void {
    playSelectionHaptic();
    onChange(value + step);
  }

  const stepper = (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        variant="raised"
        label={t('common.decrease', { label: title })}
        disabled={value <= min}
        onPress={() => changeValue(-1)}
      />
      <Text accessibilityLiveRegion="polite" weight="semibold" align="center" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="add"
        variant="raised"
        label={t('common.increase', { label: title })}
        disabled={value >= max}
        onPress={() => changeValue(1)}
      />
    </View>
  );
  return <ListRow title={title} trailing={stepper} />;
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.xs },
  value: { minWidth: 28 },
});
