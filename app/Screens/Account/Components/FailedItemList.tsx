import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import { IconTile } from '@Components/IconTile';
import { Column, Row } from '@Components/Layout';
import { QueryFallback } from '@Components/QueryFallback';
import { SectionHeader } from '@Components/SectionHeader';
import { Text } from '@Components/Text';
import type { IconName } from '@Constants/icons';
import { useActionRunner } from '@Hooks/useActionRunner';
import { useDatabaseQuery } from '@Hooks/useDatabaseQuery';
import { useDateLabels } from '@Hooks/useDateLabels';
import { useFormatter } from '@Hooks/useFormatter';
import { failedItemsQuery } from '@Store/Account/accountQueries';
import type { FailedItem } from '@Types/account';
import { useTranslation } from 'react-i18next';

const KIND_ICONS: Record<FailedItem['kind'], IconName> = {
  categories: 'folder',
  routines: 'repeat',
  occurrences: 'checkmark-circle',
  records: 'document-text',
  events: 'calendar',
  photos: 'image',
};

const REASON_KEYS: Partial<Record<string, 'tooLarge' | 'damagedPhoto'>> = {
  payload_too_large: 'tooLarge',
  unsupported_media_type: 'damagedPhoto',
};

function FailedItemRow({ item: { kind, title, date, failureCode } }: { item: FailedItem }) {
  const { t } = useTranslation();
  const { getDateLabel } = useDateLabels();
  const kindLabel = t(`account.failed.kind.${kind}`);
  return (
    <Row accessible gap="md" align="flex-start">
      <IconTile icon={KIND_ICONS[kind]} tint="warning" size={36} />
      <Column flex={1}>
        <Text variant="row">{title ?? kindLabel}</Text>
        <Text variant="caption" isMuted>
          {date ? `${kindLabel} · ${getDateLabel(date, 'short')}` : kindLabel}
        </Text>
        <Text variant="caption" weight="400">
          {t(`account.failed.${REASON_KEYS[failureCode] ?? 'invalid'}`)}
        </Text>
      </Column>
    </Row>
  );
}

export function FailedItemList({ totalCount }: { totalCount: number }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { runAction, isRunning } = useActionRunner();
  const query = useDatabaseQuery(failedItemsQuery, undefined);
  if (!query.isSuccess) return <QueryFallback query={query} />;
  const unlistedCount = totalCount - query.data.length;
  return (
    <>
      <SectionHeader title={t('account.failed.title')} detail={formatNumber(totalCount)} />
      <Card>
        <Column gap="md">
          {query.data.map((item) => (
            <FailedItemRow key={`${item.kind}/${item.id}`} item={item} />
          ))}
          {unlistedCount > 0 && (
            <Text variant="caption" isMuted>
              {t('account.failed.more', { total: formatNumber(unlistedCount) })}
            </Text>
          )}
          <Button
            label={t('account.failed.retry')}
            variant="secondary"
            isCompact
            isBusy={isRunning}
            onPress={() => void runAction(({ account }) => account.retryFailedItems())}
          />
        </Column>
      </Card>
    </>
  );
}
