import { ROUTINE_ICON_NAMES } from '@Constants/icons';
import { addDays, formatMinuteOfDay, listDates } from '@Domain/dates';
import { isScheduledOnDate } from '@Domain/schedule';
import { CATEGORY_COLORS, type DateString, type EntityCollections } from '@Types/entities';

import { DEMO_EVENTS, DEMO_ROUTINES } from './demoContent';
import { createRandom, getCyclicItem, sampleItem } from './random';
import { SeedBuilder } from './SeedBuilder';

const CATEGORY_NAMES = ['Morning', 'Fitness', 'Evening', 'Work', 'Home', 'Learning'];
const WEEKDAY_SETS = [[], [], [1, 3, 5], [], [1, 2, 3, 4, 5], [], [2, 4, 6]];
const NOTES = [
  ...DEMO_ROUTINES.flatMap(({ notes }) => notes),
  '아침 산책을 하고 나니 기분이 좋았다.',
  '今日は公園まで散歩しました。',
  '今天读完了第三章，很有收获。',
  'Sesión corta antes del café.',
];
const NOTE_PROBABILITY = 0.1;
const EVENT_INTERVAL_DAYS = 5;
const FUTURE_EVENT_DAY_COUNT = 180;

interface LargeSeedOptions {
  routineCount?: number;
  /** Days of history before today. */
  dayCount?: number;
}

/** 50 routines and ten years by default. Every past due date is settled, and today is pending. */
export function generateLargeSeed(
  today: DateString,
  { routineCount = 50, dayCount = 3653 }: LargeSeedOptions = {},
): EntityCollections {
  const random = createRandom(11);
  const builder = new SeedBuilder(random, today);
  const createdAt = addDays(today, -dayCount);
  const categories = CATEGORY_NAMES.map((name, index) =>
    builder.addCategory({ name, color: getCyclicItem(CATEGORY_COLORS, index) }),
  );
  const routines = Array.from({ length: routineCount }, (_, index) =>
    builder.addRoutine({
      name: `Routine ${index + 1}`,
      iconName: getCyclicItem(ROUTINE_ICON_NAMES, index),
      categoryId: getCyclicItem(categories, index).id,
      weekdays: getCyclicItem(WEEKDAY_SETS, index),
      reminderTime: index % 3 === 0 ? formatMinuteOfDay((7 + (index % 14)) * 60) : null,
      createdAt,
    }),
  );

  for (const date of listDates({ start: createdAt, end: addDays(today, -1) })) {
    routines.forEach((routine, index) => {
      if (!isScheduledOnDate(routine, date)) return;
      if (random.sampleBoolean(0.95 - (index % 5) * 0.05)) {
        const time = formatMinuteOfDay((7 + (index % 14)) * 60 + random.getInteger(90));
        const hasNote = random.sampleBoolean(NOTE_PROBABILITY);
        const note = hasNote ? sampleItem(random, NOTES) : null;
        builder.addCompletion(routine, date, { time, note });
      } else {
        const status = random.sampleBoolean(0.25) ? 'rested' : 'missed';
        builder.addOccurrence(routine, date, { status });
      }
    });
  }

  listDates({ start: createdAt, end: addDays(today, FUTURE_EVENT_DAY_COUNT) })
    .filter((_, index) => index % EVENT_INTERVAL_DAYS === 0)
    .forEach((date, index) => {
      const { dayOffset, ...event } = getCyclicItem(DEMO_EVENTS, index);
      builder.addEvent({ ...event, date });
    });
  return builder.rows;
}
