import type { CategoryColor } from '@Types/entities';
import type { ThemeName } from '@Types/settings';

import tokens from './tokens.json';

export type ColorScheme = 'light' | 'dark';
export type StatusName = keyof typeof tokens.status;

/** A strong color and the background on which it is legible. */
export interface Tint {
  solid: string;
  soft: string;
}

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { field: 12, card: 15, largeCard: 20, sheet: 24, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 44;

/** Colors that are the same in every theme. */
export const FIXED_COLORS = {
  scrim: 'rgba(0, 0, 0, 0.55)',
  heroDecoration: 'rgba(255, 255, 255, 0.08)',
  heroTrack: 'rgba(255, 255, 255, 0.25)',
  tabActive: '#FFFFFF',
  viewerBackground: '#000000',
  onViewer: '#FFFFFF',
} as const;

export function createTheme(name: ThemeName, scheme: ColorScheme) {
  const colors = { ...tokens.themes[name][scheme], ...FIXED_COLORS };
  const tints: Record<CategoryColor | StatusName | 'accent' | 'neutral', Tint> = {
    amber: tokens.categories.amber[scheme],
    green: tokens.categories.green[scheme],
    violet: tokens.categories.violet[scheme],
    blue: tokens.categories.blue[scheme],
    rose: tokens.categories.rose[scheme],
    teal: tokens.categories.teal[scheme],
    success: tokens.status.success[scheme],
    warning: tokens.status.warning[scheme],
    danger: tokens.status.danger[scheme],
    accent: { solid: colors.accent, soft: colors.accentSoft },
    neutral: { solid: colors.textMuted, soft: colors.surfaceMuted },
  };
  return { name, scheme, colors, tints };
}

export type Theme = ReturnType<typeof createTheme>;
/** An uncategorized routine uses `accent`. */
export type TintName = keyof Theme['tints'];
