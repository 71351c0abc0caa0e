import { Screen } from '@Components/Screen';

export function InsightsScreen() {
  return <Screen />;
}
