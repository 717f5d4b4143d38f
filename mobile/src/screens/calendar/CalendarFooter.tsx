import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { VerticalGradient } from '../../components/VerticalGradient';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { getDeviceDate, getMonth } from '../../lib/dates';
import { useColors } from '../../store/palette';
import { spacing } from '../../theme';
import { PillButton } from './Pill';

/** The space that the floating pills need above the bottom inset. */
export const FOOTER_HEIGHT = 80;

/** Fades out the content that scrolls behind the buttons. */
const GRADIENT_STOPS = [
  { offset: 0, opacity: 0 },
  { offset: 0.3, opacity: 1 },
];

interface CalendarFooterProps {
  propertyId: string;
  onMonthChange: (month: string) => void;
}

export const CalendarFooter = memo(function CalendarFooter({
  propertyId,
  onMonthChange,
}: CalendarFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.sm) + spacing.xs }]}
    >
      <VerticalGradient
        color={colors.background}
        stops={GRADIENT_STOPS}
        style={StyleSheet.absoluteFill}
      />
      <PillButton
        label={t('calendar.today')}
        onPress={() => onMonthChange(getMonth(getDeviceDate()))}
      />
      <PillButton
        icon="home-outline"
        label={t('calendar.houseInfo')}
        onPress={() => navigation.navigate('HouseInfo', { propertyId })}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    pointerEvents: 'box-none',
  },
});
