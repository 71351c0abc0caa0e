import { Touchable } from '@Components/Touchable';
import { MIN_TOUCH_SIZE } from '@Constants/theme';
import { createStyleHook, useTheme } from '@Contexts/ThemeProvider';
import { Checkbox } from 'expo-checkbox';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring, withTiming } from 'react-native-reanimated';

const BOX_SIZE = 30;
const CHECK_SPRING = { damping: 11, stiffness: 260, mass: 0.7 };

interface CompletionCheckboxProps {
  label: string;
  isChecked: boolean;
  onPress: () => void;
}

/** expo-checkbox has no pressed state and too small a touch target, so its wrapper is the control. */
export function CompletionCheckbox({ label, isChecked, onPress }: CompletionCheckboxProps) {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  // The check mark is always white, and a dark theme's accent is too light for enough contrast.
  const fillColor = scheme === 'dark' ? colors.heroStart : colors.accent;
  const fillStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isChecked ? 1 : 0, { duration: 120 }),
    transform: [{ scale: withSpring(isChecked ? 1 : 0.4, CHECK_SPRING) }],
  }));
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      style={styles.control}
      onPress={onPress}
    >
      <View style={[styles.box, styles.outline, isChecked && styles.hidden]} />
      <Animated.View
        aria-hidden
        style={[styles.box, styles.fill, { backgroundColor: fillColor }, fillStyle]}
      >
        <Checkbox value={isChecked} color={fillColor} style={styles.checkbox} />
      </Animated.View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  control: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    minHeight: MIN_TOUCH_SIZE,
  },
  box: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: BOX_SIZE,
    height: BOX_SIZE,
    borderRadius: 10,
    pointerEvents: 'none',
  },
  outline: { borderWidth: 2, borderColor: colors.textMuted },
  fill: { borderWidth: 2, borderColor: colors.accent },
  hidden: { opacity: 0 },
  checkbox: { width: 20, height: 20 },
}));
