import { SPACING } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeProvider';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ErrorState } from './ErrorState';

/** The loading or error state, to render while `query.isSuccess` is false. */
export function QueryFallback({ query }: { query: Pick<UseQueryResult, 'isError' | 'refetch'> }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return query.isError ? (
    <ErrorState
      title={t('common.loadFailedTitle')}
      message={t('common.loadFailedMessage')}
      onRetry={() => void query.refetch()}
    />
  ) : (
    <ActivityIndicator
      accessible
      accessibilityLabel={t('common.loading')}
      color={colors.accent}
      style={{ flexGrow: 1, padding: SPACING.xxl }}
    />
  );
}
