import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import type { TextFieldProps } from '../../components/TextField';
import { spacing } from '../../theme';

/** The props of a password field, with the button that shows and hides its text. */
export function usePasswordInputProps(): Omit<TextFieldProps, 'label'> {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return {
    icon: 'lock-closed-outline',
    secureTextEntry: !isVisible,
    autoCapitalize: 'none',
    autoCorrect: false,
    returnKeyType: 'go',
    trailing: (
      <View style={styles.toggle}>
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          color="textSecondary"
          label={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      </View>
    ),
  };
}

const styles = StyleSheet.create({ toggle: { marginRight: -spacing.md } });
