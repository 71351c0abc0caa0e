import { MINUTE_MS } from '@Constants/time';
import { getLocalDate } from '@Domain/dates';
import type { Clock } from '@Services/Device/deviceServices';
import type { Services } from '@Services/services';
import type { DateString } from '@Types/entities';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface ClockState {
  /** Updated at the start of each minute and on resume. */
  now: Date;
  today: DateString;
  timeZone: string | null;
  uses24HourClock: boolean;
  /** The date of the latest launch or resume. */
  foregroundDate: DateString;
}

export type ClockStore = StoreApi<ClockState>;

function readClock(clock: Clock): ClockState {
  const now = clock.getNow();
  return {
    now,
    today: getLocalDate(now),
    timeZone: clock.getTimeZone(),
    uses24HourClock: clock.uses24HourClock(),
    foregroundDate: getLocalDate(now),
  };
}

export function createClockStore({ clock }: Services): ClockStore {
  return createStore(() => readClock(clock));
}

/** Keeps `store` current until the returned function is called. */
export function startClock(store: ClockStore, { clock, lifecycle }: Services): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleTick() {
    const delayMs = MINUTE_MS - (clock.getNow().getTime() % MINUTE_MS);
    timer = setTimeout(() => {
      store.setState(({ foregroundDate }) => ({ ...readClock(clock), foregroundDate }));
      scheduleTick();
    }, delayMs);
  }

  function restartClock() {
    clearTimeout(timer);
    store.setState(readClock(clock));
    scheduleTick();
  }

  restartClock();
  const unsubscribe = lifecycle.subscribe((event) => {
    if (event === 'foreground') restartClock();
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
