import type { TimeString } from '@Types/entities';
import { useState } from 'react';

/** Returns the handler of a switch that clears `time`, and restores it when it is turned back on. */
export function useTimeToggle(
  time: TimeString | null,
  defaultTime: TimeString,
  onChange: (time: TimeString | null) => void,
): (hasTime: boolean) => void {
  const [clearedTime, setClearedTime] = useState<TimeString | null>(null);
  return (hasTime) => {
    if (!hasTime) setClearedTime(time);
    onChange(hasTime ? (clearedTime ?? defaultTime) : null);
  };
}
