import type { DateString, EntityCollections } from '@Types/entities';

import { FileError } from './fileError';
import { parseLoopCheckmarks } from './loopCheckmarks';
import { LOOP_HABITS_NAME, type LoopHabit, parseLoopHabits } from './loopHabits';
import { convertLoopHabit, type ImportedHabit } from './loopRows';
import { assertWithinLimit } from './sizeLimits';
import { reportProgress, type Task } from './task';
import type { ZipEntry } from './zipDirectory';
import { createByteSource, openZipArchive, readEntry, type ZipArchive } from './zipReader';

/** Loop strips non-ASCII characters from the directory name, so only its number is reliable. */
const CHECKMARKS_PATTERN = /^(\d+)[^/]*\/Checkmarks\.csv$/;

export type LoopRows = Omit<EntityCollections, 'events'>;

function indexCheckmarkEntries(archive: ZipArchive): Map<number, ZipEntry> {
  const entriesByPosition = new Map<number, ZipEntry>();
  for (const entry of archive.entries.values()) {
    const position = Number(CHECKMARKS_PATTERN.exec(entry.name)?.[1]);
    if (Number.isNaN(position)) continue;
    if (entriesByPosition.has(position)) {
      throw new FileError({ code: 'duplicateEntry', entryName: entry.name });
    }
    entriesByPosition.set(position, entry);
  }
  return entriesByPosition;
}

function openLoopExport(archive: ZipArchive, today: DateString) {
  const entriesByPosition = indexCheckmarkEntries(archive);
  const csvEntries = [archive.rootEntry, ...entriesByPosition.values()];
  const byteCount = csvEntries.reduce((sum, { size }) => sum + size, 0);
  assertWithinLimit('loopCsv', byteCount);

  const habits = parseLoopHabits(readEntry(archive, archive.rootEntry));
  for (const [position, { name }] of entriesByPosition) {
    if (!habits.some((habit) => habit.position === position)) {
      throw new FileError({ code: 'unlistedEntry', entryName: name });
    }
  }

  function importHabit(habit: LoopHabit): ImportedHabit {
    // An export of selected habits lists all of them, but has directories only for the selection.
    const entry = entriesByPosition.get(habit.position);
    const checkmarks = entry
      ? parseLoopCheckmarks(readEntry(archive, entry), entry.name, habit)
      : [];
    return convertLoopHabit(habit, checkmarks, today);
  }

  return { habits, importHabit };
}

export function collectLoopRows(importedHabits: readonly ImportedHabit[]): LoopRows {
  const categories = importedHabits.flatMap(({ category }) => category ?? []);
  return {
    categories: categories.filter(
      (category) => categories.find(({ id }) => id === category.id) === category,
    ),
    routines: importedHabits.map(({ routine }) => routine),
    occurrences: importedHabits.flatMap(({ occurrences }) => occurrences),
    records: importedHabits.flatMap(({ records }) => records),
  };
}

/** Converts a Loop Habit Tracker CSV export synchronously, or throws a `FileError`. */
export function parseLoopExport(zipBytes: Uint8Array, today: DateString): LoopRows {
  const archive = openZipArchive(createByteSource(zipBytes), [LOOP_HABITS_NAME]);
  const { habits, importHabit } = openLoopExport(archive, today);
  return collectLoopRows(habits.map(importHabit));
}

/** The steps of `parseLoopExport`, with progress and cancellation between habits. */
export async function readLoopExport(
  archive: ZipArchive,
  today: DateString,
  task: Task,
): Promise<ImportedHabit[]> {
  const { habits, importHabit } = openLoopExport(archive, today);
  const importedHabits: ImportedHabit[] = [];
  for (const habit of habits) {
    importedHabits.push(importHabit(habit));
    await reportProgress(task, importedHabits.length / habits.length);
  }
  return importedHabits;
}
