import { THEME_NAMES } from '@Types/settings';

import { createTheme, type Theme } from './theme';

const MIN_TEXT_CONTRAST = 4.5;

/** WCAG 2 relative luminance of a `#RRGGBB` color. */
function calculateLuminance(color: string): number {
  const getChannel = (index: number) => {
    const value = parseInt(color.slice(index, index + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function calculateContrast([foreground, background]: ColorPair): number {
  const luminances = [calculateLuminance(foreground), calculateLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

type ColorPair = [foreground: string, background: string];

function listTextPairs({ colors, tints }: Theme): ColorPair[] {
  const surfaces = [colors.background, colors.surface, colors.surfaceMuted];
  return [
    ...surfaces.flatMap((surface): ColorPair[] => [
      [colors.text, surface],
      [colors.textMuted, surface],
      [colors.accent, surface],
    ]),
    ...Object.values(tints).flatMap(({ solid, soft }): ColorPair[] => [
      [solid, soft],
      [solid, colors.surface],
      [colors.text, soft],
      [colors.textMuted, soft],
    ]),
    [colors.onAccent, colors.accent],
    [colors.onHero, colors.heroStart],
    [colors.onHero, colors.heroEnd],
    [colors.tabActive, colors.tabBar],
    [colors.tabInactive, colors.tabBar],
  ];
}

it('measures black on white as 21:1', () => {
  expect(calculateContrast(['#000000', '#FFFFFF'])).toBeCloseTo(21);
});

describe.each(THEME_NAMES)('%s', (themeName) => {
  it.each(['light', 'dark'] as const)('keeps every %s text pair at 4.5:1 or more', (scheme) => {
    const pairs = listTextPairs(createTheme(themeName, scheme));

    expect(pairs.filter((pair) => calculateContrast(pair) < MIN_TEXT_CONTRAST)).toEqual([]);
  });
});
