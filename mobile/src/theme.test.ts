import { hex as getContrastRatio } from 'wcag-contrast';
import { fixedColors, memberColors, palettes, tones, type ColorName } from './theme';

const MIN_TEXT_CONTRAST = 4.5;

const textColors: ColorName[] = ['text', 'textSecondary', 'accent', 'danger'];
const statusColors: ColorName[] = ['success', 'warning'];
const surfaces: ColorName[] = ['background', 'surface'];

function combineColors(foregrounds: ColorName[], backgrounds: ColorName[]) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => ({ foreground, background })),
  );
}

const commonPairs = [
  ...combineColors([...textColors, ...statusColors], surfaces),
  ...combineColors(['onAccent'], ['accent']),
  ...combineColors(['background'], ['text']),
  ...combineColors(
    ['text'],
    Object.values(tones).map((tone) => tone.background),
  ),
];
const signedInPairs = [
  ...commonPairs,
  ...combineColors(textColors, ['surfaceRaised']),
  ...combineColors(['text'], ['blockedFill', 'blockedStripe']),
  ...combineColors(['textSecondary'], ['accentTint']),
  ...Object.values(tones),
];

describe.each([
  ['dark', signedInPairs],
  ['light', signedInPairs],
  ['brand', commonPairs],
] as const)('%s palette', (paletteName, pairs) => {
  const colors = palettes[paletteName];

  test.each(pairs)('has readable $foreground on $background', ({ foreground, background }) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});

test.each([...memberColors, fixedColors.nonMember])('has readable initials on %s', (background) => {
  expect(getContrastRatio(fixedColors.onMember, background)).toBeGreaterThanOrEqual(
    MIN_TEXT_CONTRAST,
  );
});
