import { DraggableCard, type DraggableCardProps } from '@Components/DraggableCard';
import { Icon } from '@Components/Icon';
import { IconTile } from '@Components/IconTile';
import { Column } from '@Components/Layout';
import { Text } from '@Components/Text';
import { useTheme } from '@Contexts/ThemeProvider';
import { useFormatter } from '@Hooks/useFormatter';
import type { Category } from '@Types/entities';
import { useTranslation } from 'react-i18next';

interface CategoryRowProps extends DraggableCardProps {
  category: Category;
  routineCount: number;
}

export function CategoryRow({ category, routineCount, ...cardProps }: CategoryRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatList } = useFormatter();
  const countLabel = t('categories.routineCount', { count: routineCount });
  return (
    <DraggableCard label={formatList([category.name, countLabel])} {...cardProps}>
      <IconTile icon="pricetag" tint={category.color} isSolid />
      <Column flex={1}>
        <Text variant="row">{category.name}</Text>
        <Text variant="caption" isMuted>
          {countLabel}
        </Text>
      </Column>
      <Icon name="reorder-three" size={24} color={colors.textMuted} />
    </DraggableCard>
  );
}
