import { Screen } from '@Components/Screen';

export function CategoryManagerScreen() {
  return <Screen />;
}
