import { Screen } from '@Components/Screen';

export function RestoreScreen() {
  return <Screen />;
}
