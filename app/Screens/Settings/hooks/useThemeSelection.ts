import { useRuntime } from '@Contexts/RuntimeProvider';
import { useConfirm } from '@Hooks/useConfirm';
import { useToast } from '@Hooks/useToast';
import type { ThemeName } from '@Types/settings';
import { useTranslation } from 'react-i18next';

import { useSettingsUpdate } from './useSettingsUpdate';

/** Saves the theme first, so it applies whatever happens to the icon. */
export function useThemeSelection(): (theme: ThemeName) => Promise<void> {
  const { t } = useTranslation();
  const { services, settingsStore } = useRuntime();
  const saveSettings = useSettingsUpdate();
  const confirm = useConfirm();
  const showToast = useToast();
  const { appIcon } = services;

  const confirmRestart = () =>
    confirm({
      title: t('settings.iconTitle'),
      message: t('settings.iconMessage'),
      confirmLabel: t('settings.iconConfirm'),
      cancelLabel: t('settings.iconKeep'),
    });

  /** Resolves to false when the platform refuses or fails. */
  async function offerIconChange(theme: ThemeName): Promise<boolean> {
    try {
      if (appIcon.hasIcon(theme)) return true;
      if (appIcon.closesAppOnChange && !(await confirmRestart())) return true;
      return await appIcon.setIcon(theme);
    } catch (error) {
      services.reportError(error);
      return false;
    }
  }

  return async (theme) => {
    if (!(await saveSettings({ theme }))) return;
    const isRefused = !(await offerIconChange(theme));
    // A later selection supersedes this one.
    if (isRefused && settingsStore.getState().theme === theme) {
      showToast({ kind: 'info', message: t('settings.iconRefused') });
    }
  };
}
