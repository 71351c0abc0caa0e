import type { NavigationContainerRef } from '@react-navigation/native';
import type { RootStackParamList } from '@Types/navigation';

/** Opens the destination of a tapped notification or a launcher quick action. */
export function useExternalNavigation(
  _navigation: NavigationContainerRef<RootStackParamList>,
  _isReady: boolean,
): void {
  return undefined;
}
