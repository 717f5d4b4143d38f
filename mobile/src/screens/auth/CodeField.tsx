import { useState, type ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { InlineError } from '../../components/InlineError';
import { Text } from '../../components/Text';
import { createStyles } from '../../store/palette';
import { radii, spacing } from '../../theme';

const CODE_LENGTH = 6;

interface CodeFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Called when the last digit has been typed, pasted or autofilled. */
  onComplete: () => void;
}

/** One text input over a box per digit, so that paste, autofill and screen readers see one field. */
export function CodeField<Values extends FieldValues>({
  control,
  name,
  onComplete,
}: CodeFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const code: string = value;
  const activeIndex = isFocused ? Math.min(code.length, CODE_LENGTH - 1) : undefined;

  function changeCode(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    onChange(digits);
    if (digits.length === CODE_LENGTH && digits !== code) onComplete();
  }

  return (
    <>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View key={index} style={[styles.box, index === activeIndex && styles.activeBox]}>
              <Text variant="title" weight="semibold" maxFontSizeMultiplier={1.5}>
                {code[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          ref={ref}
          aria-label={t('auth.code.label')}
          value={code}
          onChangeText={changeCode}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          style={styles.input}
        />
      </View>
      {fieldState.invalid && <InlineError message={t('auth.code.incomplete')} />}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  activeBox: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    color: 'transparent',
    opacity: 0.02,
  },
}));
