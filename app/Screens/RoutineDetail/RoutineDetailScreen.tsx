import { Screen } from '@Components/Screen';

export function RoutineDetailScreen() {
  return <Screen />;
}
