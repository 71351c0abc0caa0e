import { SPACING } from '@Constants/theme';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TAB_BAR_HEIGHT = 62;
export const CREATE_BUTTON_SIZE = 58;

/** Bottom padding that scrolls a tab's last row clear of the tab bar and its raised button. */
export function useTabBarClearance(): number {
  return useSafeAreaInsets().bottom + TAB_BAR_HEIGHT + CREATE_BUTTON_SIZE / 2 + SPACING.md;
}
