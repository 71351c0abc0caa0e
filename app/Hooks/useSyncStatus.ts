import type { IconName } from '@Constants/icons';
import type { TintName } from '@Constants/theme';
import { useRuntime } from '@Contexts/RuntimeProvider';
import { type QueueCounts, queueCountsQuery } from '@Store/Account/accountQueries';
import { getSyncStatus, type SyncStatus } from '@Store/Account/syncStatus';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useClock } from './useClock';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useFormatter } from './useFormatter';
import { useSetting } from './useSetting';

const EMPTY_COUNTS: QueueCounts = { queuedRowCount: 0, queuedPhotoCount: 0, failedCount: 0 };

const STATUS_APPEARANCES: Record<SyncStatus, { icon: IconName; tint: TintName }> = {
  synced: { icon: 'cloud-done', tint: 'success' },
  syncing: { icon: 'sync', tint: 'accent' },
  uploadingPhotos: { icon: 'images', tint: 'accent' },
  waiting: { icon: 'cloud-upload', tint: 'accent' },
  offline: { icon: 'cloud-offline', tint: 'neutral' },
  unreachable: { icon: 'cloud-offline', tint: 'warning' },
  server: { icon: 'server', tint: 'warning' },
  storageFull: { icon: 'file-tray-full', tint: 'warning' },
  device: { icon: 'phone-portrait', tint: 'warning' },
  failedItems: { icon: 'alert-circle', tint: 'warning' },
};

/** The sync state of a signed-in device, with its labels. */
export function useSyncStatus() {
  const { t } = useTranslation();
  const { account } = useRuntime();
  const { formatTimeSince } = useFormatter();
  const now = useClock('now');
  const lastSyncAt = useSetting('lastSyncAt');
  const query = useDatabaseQuery(queueCountsQuery, undefined);
  const counts = query.data ?? EMPTY_COUNTS;
  const currentStatus = getSyncStatus({
    isOnline: useStore(account.store, (state) => state.isOnline),
    rowSync: useStore(account.rowSyncStore),
    photoSync: useStore(account.photoSyncStore),
    counts,
  });
  // Without the counts, "up to date" would be a guess.
  const statusWithoutCounts = query.isError ? 'device' : 'syncing';
  const status = currentStatus === 'synced' && !query.data ? statusWithoutCounts : currentStatus;

  return {
    status,
    counts,
    ...STATUS_APPEARANCES[status],
    statusLabel: t(`account.status.${status}`),
    lastSyncLabel: lastSyncAt
      ? t('account.lastSync', { time: formatTimeSince(lastSyncAt, now) })
      : t('account.neverSynced'),
  };
}
