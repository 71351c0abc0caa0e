import { Screen } from '@Components/Screen';

export function SettingsScreen() {
  return <Screen />;
}
