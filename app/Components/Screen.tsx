import { SPACING } from '@Constants/theme';
import { createStyleHook } from '@Contexts/ThemeProvider';
import { useTabBarClearance } from '@Hooks/useTabBarClearance';
import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { type PropsWithChildren, use } from 'react';
import { ScrollView, type ScrollViewProps, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The root of a screen: the background, below the status bar. */
export function Screen({ children }: PropsWithChildren) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {children}
    </View>
  );
}

/** `contentContainerStyle` for a screen's list: margins, and room for the tab bar or home bar. */
export function useScrollContentStyle(): ViewStyle {
  const tabBarClearance = useTabBarClearance();
  const { bottom } = useSafeAreaInsets();
  const isInsideTabs = use(TabBarLayoutContext) !== undefined;
  return {
    flexGrow: 1,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: isInsideTabs ? tabBarClearance : bottom + SPACING.lg,
  };
}

/** Scrolling content with the standard gap between blocks. */
export function ScreenScrollView(props: ScrollViewProps) {
  const contentStyle = useScrollContentStyle();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, { gap: SPACING.md }]}
      {...props}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
