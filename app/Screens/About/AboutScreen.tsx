import { Screen } from '@Components/Screen';

export function AboutScreen() {
  return <Screen />;
}
