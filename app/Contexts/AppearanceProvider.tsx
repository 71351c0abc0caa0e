import { createI18n, selectDeviceLanguage } from '@Locales/i18n';
import type { Services } from '@Services/services';
import { DEFAULT_THEME_NAME } from '@Types/settings';
import { type PropsWithChildren, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useRuntime } from './RuntimeProvider';
import { ThemeProvider } from './ThemeProvider';

/** The theme and language of the user's settings. */
export function StoredAppearanceProvider({ children }: PropsWithChildren) {
  const { i18n, settingsStore } = useRuntime();
  const themeProps = useStore(
    settingsStore,
    useShallow(({ theme, appearance, activeLanguage }) => ({
      themeName: theme,
      appearance,
      language: activeLanguage,
    })),
  );
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider {...themeProps}>{children}</ThemeProvider>
    </I18nextProvider>
  );
}

/** The default theme and the device language, for when the settings cannot be read. */
export function DefaultAppearanceProvider({
  services,
  children,
}: PropsWithChildren<{ services: Services }>) {
  const language = selectDeviceLanguage(services.getLanguageCodes());
  const [i18n] = useState(() => createI18n(language));
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider themeName={DEFAULT_THEME_NAME} appearance="system" language={language}>
        {children}
      </ThemeProvider>
    </I18nextProvider>
  );
}
