import { useTheme } from '@Contexts/ThemeProvider';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ListRow, type ListRowProps } from './ListRow';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tint'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so it is one target for touch and for screen readers. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));
  const trackColors = {
    backgroundColor: isOn ? colors.accent : colors.surfaceMuted,
    borderColor: isOn ? colors.accent : colors.textMuted,
  };
  const thumbColor = { backgroundColor: isOn ? colors.onAccent : colors.textMuted };
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      accessory={
        <View style={[styles.track, trackColors]}>
          <Animated.View style={[styles.thumb, thumbColor, thumbPosition]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, height: 30, padding: 3, borderWidth: 1, borderRadius: 15 },
  thumb: { width: 22, height: 22, borderRadius: 11 },
});
