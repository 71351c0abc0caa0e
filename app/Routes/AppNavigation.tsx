import { useRuntime } from '@Contexts/RuntimeProvider';
import { useTheme } from '@Contexts/ThemeProvider';
import { useSetting } from '@Hooks/useSetting';
import { useTimeZoneReload } from '@Hooks/useTimeZoneReload';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import type { RootStackParamList } from '@Types/navigation';
import { useEffect, useMemo, useState } from 'react';

import { RootNavigator } from './RootNavigator';
import { useExternalNavigation } from './useExternalNavigation';

export function AppNavigation() {
  const { systemAppearance } = useRuntime().services;
  const { colors, scheme } = useTheme();
  const appearance = useSetting('appearance');
  const navigation = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
  useExternalNavigation(navigation, isReady);
  useTimeZoneReload();

  useEffect(() => {
    const colorScheme = appearance === 'system' ? null : appearance;
    systemAppearance.apply({ colorScheme, backgroundColor: colors.background });
  }, [appearance, colors, systemAppearance]);

  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background, primary: colors.accent },
    }),
    [colors, scheme],
  );

  return (
    <NavigationContainer ref={navigation} theme={navigationTheme} onReady={() => setIsReady(true)}>
      <RootNavigator />
    </NavigationContainer>
  );
}
