import { useWindowDimensions } from 'react-native';

/** Scaled widths below which a row moves its trailing part, and then drops its decoration. */
export const BREAKPOINTS = { narrow: 350, veryNarrow: 260 } as const;

/** The window width divided by the font scale: larger text needs the layout of a smaller display. */
export function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
