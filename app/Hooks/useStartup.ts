import { FONT_FAMILIES } from '@Constants/typography';
import Ionicons from '@expo/vector-icons/Ionicons';
import { SpaceGrotesk_400Regular } from '@expo-google-fonts/space-grotesk/400Regular';
import { SpaceGrotesk_500Medium } from '@expo-google-fonts/space-grotesk/500Medium';
import { SpaceGrotesk_600SemiBold } from '@expo-google-fonts/space-grotesk/600SemiBold';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import type { Services } from '@Services/services';
import { getRuntime, getStartupFailure, type Runtime, type StartupFailure } from '@Store/runtime';
import { useFonts } from 'expo-font';
import { useCallback, useEffect, useState } from 'react';

// Each weight is imported from its own path: the package root would bundle all of them.
const FONTS = {
  ...Ionicons.font,
  [FONT_FAMILIES[400]]: SpaceGrotesk_400Regular,
  [FONT_FAMILIES[500]]: SpaceGrotesk_500Medium,
  [FONT_FAMILIES[600]]: SpaceGrotesk_600SemiBold,
  [FONT_FAMILIES[700]]: SpaceGrotesk_700Bold,
};

type Startup =
  | { status: 'loading' }
  | { status: 'ready'; runtime: Runtime }
  | { status: 'failed'; failure: StartupFailure };

/** Loads the fonts and opens the database. A font that fails to load falls back to the system's. */
export function useStartup(services: Services): { startup: Startup; retry: () => void } {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });

  const openRuntime = useCallback(() => {
    getRuntime(services).then(
      (runtime) => setStartup({ status: 'ready', runtime }),
      (error: unknown) => {
        services.reportError(error);
        setStartup({ status: 'failed', failure: getStartupFailure(error) });
      },
    );
  }, [services]);

  useEffect(openRuntime, [openRuntime]);

  return {
    startup: areFontsLoaded || fontError ? startup : { status: 'loading' },
    retry: openRuntime,
  };
}
