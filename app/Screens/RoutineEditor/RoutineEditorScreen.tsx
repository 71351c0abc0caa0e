import { Screen } from '@Components/Screen';

export function RoutineEditorScreen() {
  return <Screen />;
}
