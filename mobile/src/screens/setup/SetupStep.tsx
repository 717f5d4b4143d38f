import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { OfflineBanner } from '../../components/OfflineBanner';
import { RequestError } from '../../components/RequestError';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createStyles } from '../../store/palette';
import { spacing } from '../../theme';

interface SetupStepProps extends PropsWithChildren {
  title: string;
  subtitle: string;
  nextLabel?: string;
  onNext: () => void;
  /** Omitted for a required step. */
  onSkip?: () => void;
  isSaving?: boolean;
  error?: Error | null;
}

/** The scrolling body of a step, with a footer that stays above the keyboard. */
export function SetupStep({
  title,
  subtitle,
  nextLabel,
  onNext,
  onSkip,
  isSaving,
  error = null,
  children,
}: SetupStepProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const [footerHeight, setFooterHeight] = useState(0);

  useAnnouncement(title);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.lg}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.heading}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="textSecondary">{subtitle}</Text>
        </View>
        <OfflineBanner />
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: insets.bottom + spacing.sm }]}
        >
          <RequestError error={error} onRetry={onNext} />
          <View style={styles.buttons}>
            {onSkip && (
              <Button
                variant="secondary"
                label={t('setup.skip')}
                disabled={isSaving}
                onPress={onSkip}
                style={styles.skipButton}
              />
            )}
            <Button
              label={nextLabel ?? t('setup.next')}
              loading={isSaving}
              disabled={!isOnline}
              onPress={onNext}
              style={styles.nextButton}
            />
          </View>
        </View>
      </KeyboardStickyView>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  content: { gap: spacing.lg, padding: spacing.lg },
  heading: { gap: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  skipButton: { flexGrow: 1 },
  nextButton: { flexGrow: 3 },
}));
