import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { palettes, type Colors, type PaletteName } from '../theme';

export const PaletteContext = createContext<PaletteName>('dark');

/** True on sheets and forms, which swap the colours of page and card. */
export const ElevationContext = createContext(false);

export function useColors(): Colors {
  return palettes[useContext(PaletteContext)];
}

export function useCardColor(): string {
  const colors = useColors();
  return useContext(ElevationContext) ? colors.background : colors.surface;
}

/** Builds a style sheet per palette once, and returns a hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Styles>,
): () => Styles {
  const styleSheets: Record<PaletteName, Styles> = {
    dark: StyleSheet.create(defineStyles(palettes.dark)),
    light: StyleSheet.create(defineStyles(palettes.light)),
    brand: StyleSheet.create(defineStyles(palettes.brand)),
  };
  return function useStyles(): Styles {
    return styleSheets[useContext(PaletteContext)];
  };
}
