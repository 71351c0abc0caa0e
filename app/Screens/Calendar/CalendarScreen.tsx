import { Screen } from '@Components/Screen';

export function CalendarScreen() {
  return <Screen />;
}
