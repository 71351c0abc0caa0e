import { Screen } from '@Components/Screen';

export function PhotoViewerScreen() {
  return <Screen />;
}
