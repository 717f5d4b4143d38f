import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { InlineError } from '../../components/InlineError';
import { Text } from '../../components/Text';
import { createStyles, useColors } from '../../store/palette';
import { fonts, MAX_FONT_SCALE, spacing, typography } from '../../theme';
import type { FactsForm } from './factsForm';

/** Unlike TextField, it has its value at the end of the row, in line with the steppers. */
export function SizeField({ form }: { form: FactsForm }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  return (
    <Controller
      control={form.control}
      name="sizeSqm"
      render={({ field, fieldState: { error } }) => (
        <View style={[styles.field, error && styles.fieldWithError]}>
          <View style={styles.row}>
            <Text aria-hidden weight="medium">
              {t('house.facts.size')}
            </Text>
            <TextInput
              ref={field.ref}
              aria-label={t('house.facts.sizeInput')}
              value={field.value}
              onChangeText={field.onChange}
              onBlur={field.onBlur}
              inputMode="decimal"
              placeholder="0"
              placeholderTextColor={colors.textSecondary}
              cursorColor={colors.accent}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.input}
            />
            <Text aria-hidden color="textSecondary">
              {t('house.facts.sizeUnit')}
            </Text>
          </View>
          {!!error?.message && <InlineError message={error.message} />}
        </View>
      )}
    />
  );
}

const useStyles = createStyles((colors) => ({
  field: { paddingHorizontal: spacing.lg },
  fieldWithError: { paddingBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    padding: 0,
    textAlign: 'right',
    color: colors.text,
    fontFamily: fonts.semibold,
    fontSize: typography.body.fontSize,
  },
}));
