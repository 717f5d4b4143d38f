import type { ReactElement, ReactNode, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createStyles, useColors } from '../store/palette';
import { fonts, MAX_FONT_SCALE, spacing, typography } from '../theme';
import { Icon, type IconName } from './Icon';
import { InlineError } from './InlineError';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  /** The placeholder while the field is empty, and a caption above its text afterwards. */
  label: string;
  /** Identifies the field in place of the caption. */
  icon?: IconName;
  trailing?: ReactNode;
  error?: string;
  ref?: Ref<TextInput>;
}

/** A row for a RowGroup. */
export function TextField({
  label,
  icon,
  trailing,
  error,
  placeholder,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const hasCaption = !icon && (!!inputProps.value || !!placeholder);
  return (
    <View style={styles.field}>
      {hasCaption && (
        <Text
          aria-hidden
          variant="label"
          weight="regular"
          color="textSecondary"
          style={styles.caption}
        >
          {label}
        </Text>
      )}
      <View style={styles.row}>
        {icon && <Icon name={icon} color="textSecondary" />}
        <TextInput
          aria-label={label}
          placeholder={placeholder ?? label}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[
            styles.input,
            hasCaption && styles.inputBelowCaption,
            inputProps.multiline && styles.multiline,
            style,
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
      {!!error && (
        <View style={styles.error}>
          <InlineError message={error} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: { paddingHorizontal: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  // The input overlaps the caption, which keeps the row's height and touch target constant.
  caption: { marginTop: spacing.sm, marginBottom: -typography.label.lineHeight },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 54,
    paddingHorizontal: 0,
    paddingTop: spacing.lg,
    paddingBottom: spacing.lg,
    color: colors.text,
    fontFamily: fonts.medium,
    fontSize: typography.body.fontSize,
  },
  inputBelowCaption: { minHeight: 46, paddingBottom: spacing.sm },
  multiline: { minHeight: 112, textAlignVertical: 'top', ...typography.body },
  error: { paddingBottom: spacing.md },
}));
