import { Screen } from '@Components/Screen';

export function AccountScreen() {
  return <Screen />;
}
