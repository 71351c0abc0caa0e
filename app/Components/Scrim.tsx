import { FIXED_COLORS } from '@Constants/theme';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

/** Dims the screen behind an overlay. Screen readers use the overlay's own close control. */
export function Scrim({ onPress }: { onPress: () => void }) {
  return (
    <Animated.View aria-hidden entering={FadeIn.duration(180)} style={StyleSheet.absoluteFill}>
      <Pressable focusable={false} onPress={onPress} style={styles.scrim} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: FIXED_COLORS.scrim },
});
