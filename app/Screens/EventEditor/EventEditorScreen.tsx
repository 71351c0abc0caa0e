import { Screen } from '@Components/Screen';

export function EventEditorScreen() {
  return <Screen />;
}
