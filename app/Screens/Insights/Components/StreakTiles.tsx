import { Row } from '@Components/Layout';
import { StatTile } from '@Components/StatTile';
import type { LongestStreak } from '@Store/insightQueries';
import { useTranslation } from 'react-i18next';

export function StreakTiles({ current, best }: Record<'current' | 'best', LongestStreak>) {
  const { t } = useTranslation();
  return (
    <Row gap="sm" align="stretch" isWrapping>
      <StatTile
        value={t('common.dayCount', { count: current.dayCount })}
        label={t('insights.currentStreak')}
        detail={current.routineName}
      />
      <StatTile
        value={t('common.dayCount', { count: best.dayCount })}
        label={t('insights.bestStreak')}
        detail={best.routineName}
      />
    </Row>
  );
}
