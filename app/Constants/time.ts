export const DAYS_PER_WEEK = 7;
export const MINUTES_PER_DAY = 1440;
export const MINUTE_MS = 60_000;
export const DAY_MS = MINUTES_PER_DAY * MINUTE_MS;
