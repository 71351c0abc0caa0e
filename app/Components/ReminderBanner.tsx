import { useRuntime } from '@Contexts/RuntimeProvider';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from './Banner';

/** Explains why upcoming reminders will not fire, or may fire late. Otherwise renders nothing. */
export function ReminderBanner() {
  const { t } = useTranslation();
  const { reminders } = useRuntime();
  const permission = useStore(reminders.store, (state) => state.permission);
  const hasReminders = useStore(reminders.store, (state) => state.hasReminders);
  if (!hasReminders || permission === null || permission === 'granted') return null;

  const restriction = permission === 'inexact' ? 'late' : 'off';
  return (
    <Banner
      icon={restriction === 'late' ? 'time' : 'notifications-off'}
      title={t(`reminders.banner.${restriction}Title`)}
      message={t(`reminders.banner.${restriction}Message`)}
      action={{
        label: t(`reminders.banner.${permission === 'undetermined' ? 'allow' : 'openSettings'}`),
        onPress: () => void reminders.resolveRestriction(),
      }}
    />
  );
}
