import { createTheme, type Theme } from '@Constants/theme';
import type { Appearance, Language, ThemeName } from '@Types/settings';
import { createContext, type PropsWithChildren, use, useMemo } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

interface ThemeProviderProps {
  themeName: ThemeName;
  appearance: Appearance;
  /** Selects the typeface. */
  language: Language;
}

type AppTheme = Theme & { language: Language };

const ThemeContext = createContext<AppTheme | null>(null);

export function ThemeProvider(props: PropsWithChildren<ThemeProviderProps>) {
  const { themeName, appearance, language, children } = props;
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = useMemo(
    () => ({ ...createTheme(themeName, scheme), language }),
    [themeName, scheme, language],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): AppTheme {
  const theme = use(ThemeContext);
  if (!theme) throw new Error('useTheme was called outside ThemeProvider');
  return theme;
}

/** Returns a hook for styles that depend on the theme. They are built once per theme. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
