import { useTheme } from '@Contexts/ThemeProvider';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

export function RadioRow({ isSelected, ...rowProps }: ListRowProps & { isSelected: boolean }) {
  const { colors } = useTheme();
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      accessory={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? colors.accent : colors.textMuted}
        />
      }
      {...rowProps}
    />
  );
}
