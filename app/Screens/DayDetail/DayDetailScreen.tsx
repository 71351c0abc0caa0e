import { Screen } from '@Components/Screen';

export function DayDetailScreen() {
  return <Screen />;
}
