import type { Theme } from '@react-navigation/native';
import { fonts, palettes, type PaletteName } from '../theme';

export function getNavigationTheme(paletteName: PaletteName): Theme {
  const colors = palettes[paletteName];
  return {
    dark: paletteName !== 'light',
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
    // The weight is part of each family; a numeric weight would embolden it a second time.
    fonts: {
      regular: { fontFamily: fonts.regular, fontWeight: 'normal' },
      medium: { fontFamily: fonts.medium, fontWeight: 'normal' },
      bold: { fontFamily: fonts.semibold, fontWeight: 'normal' },
      heavy: { fontFamily: fonts.bold, fontWeight: 'normal' },
    },
  };
}
