import { Row } from '@Components/Layout';
import { SectionHeader } from '@Components/SectionHeader';
import { StatTile } from '@Components/StatTile';
import type { ActiveLoad } from '@Domain/activeLoad';
import { useFormatter } from '@Hooks/useFormatter';
import { useTranslation } from 'react-i18next';

const FIGURE_NAMES = ['routineCount', 'weeklySessionCount', 'weeklyReminderCount'] as const;

export function ActiveLoadSection({ load }: { load: ActiveLoad }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return (
    <>
      <SectionHeader title={t('insights.load.title')} />
      <Row gap="sm" align="stretch" isWrapping>
        {FIGURE_NAMES.map((name) => (
          <StatTile
            key={name}
            value={formatNumber(load[name])}
            label={t(`insights.load.${name}`, { count: load[name] })}
          />
        ))}
      </Row>
    </>
  );
}
