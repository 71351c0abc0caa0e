import { Screen } from '@Components/Screen';

export function TodayScreen() {
  return <Screen />;
}
