import { Screen } from '@Components/Screen';

export function LicensesScreen() {
  return <Screen />;
}
