import { SystemBars } from '@Components/SystemBars';
import { DefaultAppearanceProvider, StoredAppearanceProvider } from '@Contexts/AppearanceProvider';
import { RuntimeProvider } from '@Contexts/RuntimeProvider';
import { useStartup } from '@Hooks/useStartup';
import { AppNavigation } from '@Routes/AppNavigation';
import { RecoveryScreen } from '@Screens/Recovery/RecoveryScreen';
import type { Services } from '@Services/services';
import * as SplashScreen from 'expo-splash-screen';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

// The splash screen stays until the first frame has the stored theme.
void SplashScreen.preventAutoHideAsync();

function RenderFailureScreen({ resetErrorBoundary }: FallbackProps) {
  return <RecoveryScreen failure="render" onRetry={() => resetErrorBoundary()} />;
}

export function App({ services }: { services: Services }) {
  const { startup, retry } = useStartup(services);
  if (startup.status === 'loading') return null;

  return (
    <GestureHandlerRootView onLayout={() => SplashScreen.hide()}>
      {/* Without initial metrics the provider renders nothing in the first frame. */}
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          {startup.status === 'ready' ? (
            <RuntimeProvider runtime={startup.runtime}>
              <StoredAppearanceProvider>
                <SystemBars />
                <ErrorBoundary
                  FallbackComponent={RenderFailureScreen}
                  onError={(error) => services.reportError(error)}
                >
                  <AppNavigation />
                </ErrorBoundary>
              </StoredAppearanceProvider>
            </RuntimeProvider>
          ) : (
            <DefaultAppearanceProvider services={services}>
              <SystemBars />
              <RecoveryScreen failure={startup.failure} onRetry={retry} />
            </DefaultAppearanceProvider>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
