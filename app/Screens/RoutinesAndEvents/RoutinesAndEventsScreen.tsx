import { Screen } from '@Components/Screen';

export function RoutinesAndEventsScreen() {
  return <Screen />;
}
