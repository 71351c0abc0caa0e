import type { IconName } from '@Constants/icons';
import { MIN_TOUCH_SIZE, RADIUS } from '@Constants/theme';
import { createStyleHook } from '@Contexts/ThemeProvider';

import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  color?: string;
  /** Omits the background. */
  isPlain?: boolean;
}

export function IconButton({ icon, label, color, isPlain, style, ...props }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, !isPlain && styles.filled, style]}
      {...props}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
  filled: { backgroundColor: colors.surfaceMuted },
}));
