import type { TrendLabel } from '@Types/insights';
import { useTranslation } from 'react-i18next';

import { Badge } from './Badge';

const APPEARANCE_BY_LABEL = {
  takingRoot: { tint: 'success', icon: 'leaf' },
  steady: { tint: 'blue', icon: 'remove' },
  slipping: { tint: 'warning', icon: 'trending-down' },
} as const;

export function TrendBadge({ label }: { label: TrendLabel }) {
  const { t } = useTranslation();
  return <Badge label={t(`trend.${label}`)} {...APPEARANCE_BY_LABEL[label]} />;
}
