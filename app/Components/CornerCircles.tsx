import { StyleSheet, View } from 'react-native';

/** Two overlapping circles at the right edge of a card with `overflow: hidden`. */
export function CornerCircles({ color, opacity = 1 }: { color: string; opacity?: number }) {
  return (
    <>
      <View style={[styles.circle, styles.top, { backgroundColor: color, opacity }]} />
      <View style={[styles.circle, styles.side, { backgroundColor: color, opacity }]} />
    </>
  );
}

const styles = StyleSheet.create({
  circle: { position: 'absolute', borderRadius: 80, pointerEvents: 'none' },
  top: { width: 150, height: 150, top: -88, right: -44 },
  side: { width: 120, height: 120, top: 26, right: -52 },
});
