import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconDisc } from '../../components/IconDisc';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

export const CALENDAR_APPS = ['apple', 'google', 'outlook'] as const;
export type CalendarApp = (typeof CALENDAR_APPS)[number];

const APP_ICONS = {
  apple: 'logo-apple',
  google: 'logo-google',
  outlook: 'logo-microsoft',
} as const;
const STEPS = ['open', 'choose', 'paste'] as const;

interface SubscriptionGuideProps {
  app: CalendarApp;
  isExpanded: boolean;
  onPress: () => void;
}

export function SubscriptionGuide({
  app,
  isExpanded,
  onPress,
}: SubscriptionGuideProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ListRow
        expanded={isExpanded}
        leading={<IconDisc icon={APP_ICONS[app]} tone="neutral" />}
        title={t(`sharing.guides.${app}.name`)}
        onPress={onPress}
      />
      {isExpanded && (
        <View style={styles.steps}>
          {STEPS.map((step, index) => (
            <View key={step} accessible style={styles.step}>
              <Text
                variant="callout"
                weight="bold"
                color="accent"
                align="center"
                style={styles.stepNumber}
              >
                {index + 1}
              </Text>
              <Text variant="callout" style={styles.instruction}>
                {t(`sharing.guides.${app}.${step}`)}
              </Text>
            </View>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  steps: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.xs },
  step: { flexDirection: 'row', gap: spacing.md },
  stepNumber: { width: 38 },
  instruction: { flex: 1 },
});
