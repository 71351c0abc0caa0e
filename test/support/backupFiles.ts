import { FileError, type FileProblem } from '@Services/Backup/fileError';
import type { Task } from '@Services/Backup/task';
import { createByteSource } from '@Services/Backup/zipReader';
import { exportData } from '@Store/Backup/exportActions';
import { applyRestore, planRestore, type RestorePlan } from '@Store/Backup/restoreActions';
import { strToU8, zipSync } from 'fflate';

import type { TestRuntime } from './testRuntime';

export const LOOP_HABITS_HEADER =
  'Position,Name,Type,Question,Description,FrequencyNumerator,FrequencyDenominator,Color,Unit,Target Type,Target Value,Archived?,Category';

/** A task that is canceled once its progress reaches `cancelFraction`. */
export function createTask(cancelFraction = Infinity): Task {
  const controller = new AbortController();
  const onProgress = (fraction: number) => {
    if (fraction >= cancelFraction) controller.abort();
  };
  return { signal: controller.signal, onProgress };
}

export function createZip(files: Record<string, string | Uint8Array>): Uint8Array {
  const entries = Object.entries(files).map(([name, content]): [string, Uint8Array] => [
    name,
    typeof content === 'string' ? strToU8(content) : content,
  ]);
  return zipSync(Object.fromEntries(entries));
}

export function createBackupJson(fields: Record<string, unknown>): string {
  const collections = { categories: [], routines: [], occurrences: [], records: [], events: [] };
  return JSON.stringify({ formatVersion: 1, ...collections, ...fields });
}

/** A Loop 2.3.1 export of one habit. `habitLine` starts after the Position column. */
export function createLoopZip(habitLine: string, checkmarkLines: string[]): Uint8Array {
  return createZip({
    'Habits.csv': `${LOOP_HABITS_HEADER}\n001,${habitLine}\n`,
    '001 Habit/Checkmarks.csv': ['Date,Value,Notes', ...checkmarkLines].join('\n'),
  });
}

export async function exportToBytes(
  runtime: TestRuntime,
  format: 'zip' | 'csv' = 'zip',
): Promise<Uint8Array> {
  const file = await exportData(runtime, format, createTask());
  await file.share();
  return runtime.services.backupFiles.sharedFiles.at(-1)?.bytes ?? new Uint8Array();
}

export function planRestoreFromBytes(
  runtime: TestRuntime,
  bytes: Uint8Array,
): Promise<RestorePlan> {
  return planRestore(runtime, createByteSource(bytes), createTask());
}

export async function restoreFromBytes(runtime: TestRuntime, bytes: Uint8Array) {
  return applyRestore(runtime, await planRestoreFromBytes(runtime, bytes), createTask());
}

/** The problem of the `FileError` that `operation` throws, or null when it succeeds. */
export async function captureProblem(operation: () => unknown): Promise<FileProblem | null> {
  try {
    await operation();
    return null;
  } catch (error) {
    if (error instanceof FileError) return error.problem;
    throw error;
  }
}
