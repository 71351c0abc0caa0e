import type { ChangeTopic } from '@Database/database';

import type { CoreRuntime } from '../coreRuntime';

const PLANNED_TOPICS: readonly ChangeTopic[] = ['routines', 'occurrences', 'events'];

/** Calls `listener` after a change to the rows, date, zone, language or time format of the plan. */
export function subscribeToPlanInputs(core: CoreRuntime, listener: () => void): () => void {
  const unsubscribeFunctions = [
    core.database.subscribe(({ topics }) => {
      if (PLANNED_TOPICS.some((topic) => topics.has(topic))) listener();
    }),
    core.clockStore.subscribe((state, previous) => {
      const keys = ['today', 'timeZone', 'uses24HourClock'] as const;
      if (keys.some((key) => state[key] !== previous[key])) listener();
    }),
    core.settingsStore.subscribe((state, previous) => {
      if (state.activeLanguage !== previous.activeLanguage) listener();
    }),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
