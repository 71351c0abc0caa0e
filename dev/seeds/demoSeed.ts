import { addDays, formatMinuteOfDay, getWeekday, listDates, parseMinuteOfDay } from '@Domain/dates';
import { isScheduledOnDate } from '@Domain/schedule';
import type { DateString, EntityCollections, OccurrenceStatus, Routine } from '@Types/entities';

import { DEMO_CATEGORIES, DEMO_EVENTS, DEMO_ROUTINES, type DemoRoutine } from './demoContent';
import { createRandom, type Random, sampleItem } from './random';
import { SeedBuilder } from './SeedBuilder';

const HISTORY_DAY_COUNT = 122;
/** Statuses in these last days are scripted, since streaks, trends and the suggestion use them. */
const SCRIPTED_DAY_COUNT = 35;
const NOT_DONE_STATUSES: OccurrenceStatus[] = ['missed', 'missed', 'unsettled', 'rested', 'moved'];

function addHistory(
  builder: SeedBuilder,
  random: Random,
  routine: Routine,
  demo: DemoRoutine,
  today: DateString,
): void {
  const scriptStart = addDays(today, -SCRIPTED_DAY_COUNT);
  const dueDates = listDates({ start: routine.createdAt, end: addDays(today, -1) })
    .filter((date) => isScheduledOnDate(routine, date))
    .reverse();
  const lowRateDates = dueDates.filter((date) => getWeekday(date) === demo.lowRateWeekday);

  function selectStatus(date: DateString, index: number): OccurrenceStatus {
    if (lowRateDates.includes(date)) {
      return lowRateDates.indexOf(date) % 4 === 2 ? 'done' : 'missed';
    }
    if (date >= scriptStart) return demo.missedIndexes.includes(index) ? 'missed' : 'done';
    if (random.sampleBoolean(demo.completionRate)) return 'done';
    return sampleItem(random, NOT_DONE_STATUSES);
  }

  dueDates.forEach((date, index) => {
    const status = selectStatus(date, index);
    const jitterMinutes = index === 0 ? 0 : random.getInteger(30) - 10;
    const time = formatMinuteOfDay(parseMinuteOfDay(demo.completionTime) + jitterMinutes);
    if (status === 'done') {
      // A routine with a note today starts its earlier notes one interval back.
      const noteIndex = index / demo.noteInterval - (demo.todayCompletion ? 1 : 0);
      const note = demo.notes[noteIndex] ?? null;
      const hasPhoto = note !== null && demo.hasPhotos === true && noteIndex % 3 !== 2;
      const photoRemoteKey = hasPhoto ? random.createUuid() : null;
      builder.addCompletion(routine, date, { time, note, photoRemoteKey });
    } else if (status === 'moved') {
      const movedToDate = addDays(date, 1);
      builder.addOccurrence(routine, date, { status, movedToDate });
      builder.addCompletion(routine, movedToDate, { time, originalDate: date });
    } else if (status !== 'unsettled') {
      builder.addOccurrence(routine, date, { status });
    }
  });
}

/**
 * Four months of five routines, with no unsettled day in the last week. On a Thursday, Today is at
 * 2 of 4, the Week view has all three trend labels, and the suggestion is Strength's Friday.
 */
export function generateDemoSeed(today: DateString): EntityCollections {
  const random = createRandom(7);
  const builder = new SeedBuilder(random, today);
  const categories = DEMO_CATEGORIES.map((category) => builder.addCategory(category));

  for (const demo of DEMO_ROUTINES) {
    const { name, iconName, weekdays, reminderTime, todayCompletion } = demo;
    const routine = builder.addRoutine({
      name,
      iconName,
      weekdays,
      reminderTime,
      categoryId: categories.find((category) => category.name === demo.categoryName)?.id ?? null,
      createdAt: addDays(today, -HISTORY_DAY_COUNT),
    });
    if (todayCompletion) {
      const photoRemoteKey = demo.hasPhotos ? random.createUuid() : null;
      const completion = { ...todayCompletion, time: demo.completionTime, photoRemoteKey };
      builder.addCompletion(routine, today, completion);
    }
    addHistory(builder, random, routine, demo, today);
  }

  for (const { dayOffset, ...event } of DEMO_EVENTS) {
    builder.addEvent({ ...event, date: addDays(today, dayOffset) });
  }
  return builder.rows;
}
