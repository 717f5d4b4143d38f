import type { TextFieldProps } from './TextField';

export const emailInputProps = {
  icon: 'mail-outline',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoComplete: 'email',
  autoCorrect: false,
} satisfies Partial<TextFieldProps>;
