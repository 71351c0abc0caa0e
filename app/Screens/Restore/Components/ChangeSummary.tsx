import { Card } from '@Components/Card';
import { IconTile } from '@Components/IconTile';
import { Column, Row } from '@Components/Layout';
import { Text } from '@Components/Text';
import { useFormatter } from '@Hooks/useFormatter';
import { MERGE_OUTCOMES } from '@Services/Backup/mergeRows';
import type { RestoreCounts } from '@Store/Backup/restoreActions';
import { useTranslation } from 'react-i18next';

const ITEMS = [
  { name: 'routines', icon: 'leaf', tint: 'green' },
  { name: 'categories', icon: 'folder', tint: 'amber' },
  { name: 'occurrences', icon: 'checkmark-done', tint: 'blue' },
  { name: 'records', icon: 'journal', tint: 'violet' },
  { name: 'photos', icon: 'image', tint: 'rose' },
  { name: 'events', icon: 'calendar', tint: 'teal' },
] as const;

/** For each kind of data in the file: how many there are, and what happens to them. */
export function ChangeSummary({ counts }: { counts: RestoreCounts }) {
  const { t } = useTranslation();
  const { formatNumber, formatList } = useFormatter();
  const items = ITEMS.map((item) => {
    const outcomeCounts = counts[item.name];
    const outcomes = MERGE_OUTCOMES.filter((outcome) => outcomeCounts[outcome] > 0);
    return {
      ...item,
      totalCount: outcomes.reduce((sum, outcome) => sum + outcomeCounts[outcome], 0),
      details: outcomes.map((outcome) =>
        t(`restore.outcomes.${outcome}`, { number: formatNumber(outcomeCounts[outcome]) }),
      ),
    };
  });
  return (
    <Card>
      <Column gap="md">
        {items
          .filter(({ name, totalCount }) => totalCount > 0 || name === 'routines')
          .map(({ name, icon, tint, totalCount, details }) => (
            <Row key={name} accessible gap="md">
              <IconTile icon={icon} tint={tint} size={36} />
              <Column flex={1}>
                <Text variant="row" weight="500">
                  {t(`restore.items.${name}`)}
                </Text>
                <Text variant="caption" isMuted>
                  {formatList(details)}
                </Text>
              </Column>
              <Text variant="section">{formatNumber(totalCount)}</Text>
            </Row>
          ))}
      </Column>
    </Card>
  );
}
