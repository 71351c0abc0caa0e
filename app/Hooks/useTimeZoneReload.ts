import { useRuntime } from '@Contexts/RuntimeProvider';
import { useEffect, useState } from 'react';

import { useClock } from './useClock';
import { useOpenEditorCount } from './useOpenEditorCount';

/** Hermes caches the UTC offset, so after a zone change `Date` is correct only in a new runtime. */
export function useTimeZoneReload(): void {
  const { services, reminders } = useRuntime();
  const timeZone = useClock('timeZone');
  const [launchTimeZone] = useState(timeZone);
  const hasOpenEditor = useOpenEditorCount() > 0;

  useEffect(() => {
    if (timeZone !== launchTimeZone && !hasOpenEditor) {
      // A notification action that opened the app is saved first, because a reload would drop it.
      reminders.refresh().then(services.lifecycle.reloadApp).catch(services.reportError);
    }
  }, [timeZone, launchTimeZone, hasOpenEditor, services, reminders]);
}
