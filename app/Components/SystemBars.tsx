import { useTheme } from '@Contexts/ThemeProvider';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';

/** Colors the system bars' content. The last mounted instance wins. */
export function SystemBars({ isOverDarkSurface }: { isOverDarkSurface?: boolean }) {
  const { scheme } = useTheme();
  const style = isOverDarkSurface === true || scheme === 'dark' ? 'light' : 'dark';
  return (
    <>
      <StatusBar style={style} />
      <NavigationBar style={style} />
    </>
  );
}
