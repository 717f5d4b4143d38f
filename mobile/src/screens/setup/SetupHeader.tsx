import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { createStyles } from '../../store/palette';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme';

interface SetupHeaderProps {
  stepIndex: number;
  stepCount: number;
  onBack: () => void;
}

export function SetupHeader({ stepIndex, stepCount, onBack }: SetupHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
      <View style={styles.bar}>
        <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />
        <Text
          variant="callout"
          weight="semibold"
          color="textSecondary"
          align="center"
          style={styles.label}
        >
          {t('setup.progress', { position: stepIndex + 1, stepCount })}
        </Text>
      </View>
      <View aria-hidden style={styles.segments}>
        {Array.from({ length: stepCount }, (_, index) => (
          <View key={index} style={[styles.segment, index <= stepIndex && styles.filledSegment]} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  header: { gap: spacing.xs, paddingBottom: spacing.sm },
  bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  label: { flex: 1, marginRight: MIN_TOUCH_SIZE },
  segments: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing.lg },
  segment: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: colors.border },
  filledSegment: { backgroundColor: colors.accent },
}));
