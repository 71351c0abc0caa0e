import { Screen } from '@Components/Screen';

export function BackupScreen() {
  return <Screen />;
}
