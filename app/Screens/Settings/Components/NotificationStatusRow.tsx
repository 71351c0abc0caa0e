import { Icon } from '@Components/Icon';
import { Row } from '@Components/Layout';
import { ListRow } from '@Components/ListRow';
import { useRuntime } from '@Contexts/RuntimeProvider';
import { useTheme } from '@Contexts/ThemeProvider';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

function RestrictionFlag() {
  const { colors, tints } = useTheme();
  return (
    <Row gap="xs">
      <Icon name="alert-circle" color={tints.warning.solid} />
      <Icon name="chevron-forward" size={18} color={colors.textMuted} />
    </Row>
  );
}

export function NotificationStatusRow() {
  const { t } = useTranslation();
  const { reminders } = useRuntime();
  const permission = useStore(reminders.store, (state) => state.permission);
  const isRestricted = permission === 'denied' || permission === 'inexact';
  return (
    <ListRow
      icon={permission === 'denied' ? 'notifications-off' : 'notifications'}
      tint={isRestricted ? 'warning' : undefined}
      title={t('reminders.status.title')}
      subtitle={t(permission ? `reminders.status.${permission}` : 'common.loading')}
      accessory={isRestricted ? <RestrictionFlag /> : undefined}
      onPress={() => void reminders.resolveRestriction()}
    />
  );
}
