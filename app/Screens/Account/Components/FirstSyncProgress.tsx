import { Column } from '@Components/Layout';
import { Text } from '@Components/Text';
import { useRuntime } from '@Contexts/RuntimeProvider';
import { useTheme } from '@Contexts/ThemeProvider';
import { useFormatter } from '@Hooks/useFormatter';
import { useTranslation } from 'react-i18next';
import { Bar } from 'react-native-progress';
import { useStore } from 'zustand';

/** The server does not say how many rows remain, so only the upload has a bar. */
export function FirstSyncProgress({ queuedRowCount }: { queuedRowCount: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormatter();
  const progress = useStore(useRuntime().account.store, (state) => state.progress);
  const { sentRowCount = 0, receivedRowCount = 0 } = progress ?? {};
  const totalRowCount = sentRowCount + queuedRowCount;

  return (
    <>
      {totalRowCount > 0 && (
        <Column gap="sm">
          <Bar
            aria-hidden
            progress={sentRowCount / totalRowCount}
            width={null}
            height={8}
            borderWidth={0}
            animated={false}
            color={colors.accent}
            unfilledColor={colors.border}
          />
          <Text variant="caption" isMuted>
            {t('account.sentProgress', {
              done: formatNumber(sentRowCount),
              total: formatNumber(totalRowCount),
            })}
          </Text>
        </Column>
      )}
      {receivedRowCount > 0 && (
        <Text variant="caption" isMuted>
          {t('account.receivedProgress', { total: formatNumber(receivedRowCount) })}
        </Text>
      )}
    </>
  );
}
