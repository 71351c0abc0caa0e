import type { Language } from '@Types/settings';
import type { TextStyle } from 'react-native';

export const TEXT_VARIANTS = {
  display: { fontSize: 44, lineHeight: 52, weight: '700' },
  quote: { fontSize: 32, lineHeight: 42, weight: '600' },
  title: { fontSize: 28, lineHeight: 36, weight: '700' },
  heading: { fontSize: 22, lineHeight: 28, weight: '700' },
  section: { fontSize: 18, lineHeight: 24, weight: '600' },
  row: { fontSize: 16, lineHeight: 22, weight: '600' },
  label: { fontSize: 15, lineHeight: 20, weight: '500' },
  body: { fontSize: 15, lineHeight: 22, weight: '400' },
  caption: { fontSize: 13, lineHeight: 18, weight: '500' },
  tab: { fontSize: 12, lineHeight: 16, weight: '500' },
} as const;

export const FONT_FAMILIES = {
  '400': 'SpaceGrotesk_400Regular',
  '500': 'SpaceGrotesk_500Medium',
  '600': 'SpaceGrotesk_600SemiBold',
  '700': 'SpaceGrotesk_700Bold',
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;
export type FontWeight = keyof typeof FONT_FAMILIES;

/** Space Grotesk has only Latin glyphs. */
const SYSTEM_FONT_LANGUAGES: readonly Language[] = ['ko', 'ja', 'zh'];

export function getTextStyle(
  variant: TextVariant,
  language: Language,
  weight: FontWeight = TEXT_VARIANTS[variant].weight,
): TextStyle {
  const { fontSize, lineHeight } = TEXT_VARIANTS[variant];
  return SYSTEM_FONT_LANGUAGES.includes(language)
    ? { fontSize, lineHeight, fontWeight: weight }
    : { fontSize, lineHeight, fontFamily: FONT_FAMILIES[weight] };
}

/** Headings scale less than body text, so that a long word still fits on one line. */
export function getMaxFontScale(variant: TextVariant): number {
  return TEXT_VARIANTS[variant].fontSize >= TEXT_VARIANTS.heading.fontSize ? 1.5 : 2;
}
