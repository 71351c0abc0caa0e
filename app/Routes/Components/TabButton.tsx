import { Icon } from '@Components/Icon';
import { Text } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import type { IconName } from '@Constants/icons';
import { FIXED_COLORS } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeProvider';
import { StyleSheet, View } from 'react-native';

interface TabButtonProps {
  label: string;
  icon: IconName;
  isSelected: boolean;
  onPress: () => void;
}

export function TabButton({ label, icon, isSelected, onPress }: TabButtonProps) {
  const { colors } = useTheme();
  const color = isSelected ? colors.tabActive : colors.tabInactive;
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.button}
    >
      {isSelected && <View style={styles.indicator} />}
      <Icon name={icon} size={22} color={color} />
      <Text
        variant="tab"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 3 },
  indicator: {
    position: 'absolute',
    top: 0,
    width: 28,
    height: 4,
    borderBottomLeftRadius: 4,
    borderBottomRightRadius: 4,
    backgroundColor: FIXED_COLORS.tabActive,
  },
});
