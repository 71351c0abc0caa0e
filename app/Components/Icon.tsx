import type { IconName } from '@Constants/icons';
import { useTheme } from '@Contexts/ThemeProvider';
import Ionicons from '@expo/vector-icons/Ionicons';

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? colors.text} />;
}
