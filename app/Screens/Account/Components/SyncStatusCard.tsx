import { Badge } from '@Components/Badge';
import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import { IconTile } from '@Components/IconTile';
import { Column, Row } from '@Components/Layout';
import { Text } from '@Components/Text';
import { useRuntime } from '@Contexts/RuntimeProvider';
import { useSetting } from '@Hooks/useSetting';
import { useSyncStatus } from '@Hooks/useSyncStatus';
import type { SyncStatus } from '@Store/Account/syncStatus';
import { useTranslation } from 'react-i18next';

import { FirstSyncProgress } from './FirstSyncProgress';

const HINT_KEYS: Partial<Record<SyncStatus, 'offline' | 'retrying' | 'storageFull' | 'device'>> = {
  offline: 'offline',
  unreachable: 'retrying',
  server: 'retrying',
  storageFull: 'storageFull',
  device: 'device',
};

export function SyncStatusCard() {
  const { t } = useTranslation();
  const { account } = useRuntime();
  const isFirstSync = useSetting('lastSyncAt') === null;
  const { status, counts, icon, tint, statusLabel, lastSyncLabel } = useSyncStatus();
  const { queuedRowCount, queuedPhotoCount } = counts;
  const isSyncing = status === 'syncing';
  const hintKey = HINT_KEYS[status];

  return (
    <Card isLarge>
      <Column gap="md">
        <Row accessible aria-live="polite" gap="md">
          <IconTile icon={icon} tint={tint} />
          <Column flex={1}>
            <Text variant="section">{statusLabel}</Text>
            <Text variant="caption" isMuted>
              {lastSyncLabel}
            </Text>
          </Column>
        </Row>
        {hintKey && <Text isMuted>{t(`account.hint.${hintKey}`)}</Text>}
        {isSyncing && isFirstSync && <FirstSyncProgress queuedRowCount={queuedRowCount} />}
        {!isSyncing && queuedRowCount + queuedPhotoCount > 0 && (
          <Row gap="sm" isWrapping>
            {queuedRowCount > 0 && (
              <Badge
                icon="create"
                tint="neutral"
                label={t('account.waitingChanges', { count: queuedRowCount })}
              />
            )}
            {queuedPhotoCount > 0 && (
              <Badge
                icon="image"
                tint="neutral"
                label={t('account.waitingPhotos', { count: queuedPhotoCount })}
              />
            )}
          </Row>
        )}
        <Button
          label={t('account.syncNow')}
          variant="soft"
          icon="sync"
          isBusy={isSyncing}
          onPress={() => void account.syncNow()}
        />
      </Column>
    </Card>
  );
}
