import { findExportDateRange } from '@Database/backupRepository';
import type { Reader } from '@Database/database';
import { listOccurrences } from '@Database/occurrenceRepository';
import { listRecords } from '@Database/recordRepository';
import { groupBy } from '@Domain/arrays';
import { addDays, countDaysBetween, getLocalDate, getLocalTime } from '@Domain/dates';
import { listDueOccurrences } from '@Domain/dueOccurrences';
import type { ExportFile } from '@Services/Backup/backupServices';
import { reportProgress, type Task } from '@Services/Backup/task';
import type { ActionContext } from '@Services/services';
import type { CompletionRecord, DateRange } from '@Types/entities';
import { strToU8 } from 'fflate';
import Papa from 'papaparse';

import { type CategorizedRoutine, loadRoutineCatalog } from '../routineQueries';

const HEADER = ['Date', 'Routine', 'Category', 'Status', 'Makeup', 'Completed at', 'Notes'];
const DAYS_PER_PAGE = 60;
/** Papa's default pattern ends in `.*$`, so it misses a formula that has a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

function formatLines(lines: string[][]): string {
  return lines.length === 0
    ? ''
    : `${Papa.unparse(lines, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

function formatCompletionTime([earliestRecord]: CompletionRecord[]): string {
  if (!earliestRecord) return '';
  const instant = new Date(earliestRecord.completedAt);
  return `${getLocalDate(instant)} ${getLocalTime(instant)}`;
}

async function loadLines(reader: Reader, routines: CategorizedRoutine[], range: DateRange) {
  const occurrences = await listOccurrences(reader, range);
  const occurrenceIds = occurrences.map(({ id }) => id);
  const recordsByOccurrenceId = groupBy(
    await listRecords(reader, occurrenceIds),
    ({ occurrenceId }) => occurrenceId,
  );
  return listDueOccurrences(routines, occurrences, range).flatMap(({ storedRow }) => {
    const routine = routines.find(({ id }) => id === storedRow?.routineId);
    if (!routine || !storedRow || storedRow.status === 'unsettled') return [];
    const records = recordsByOccurrenceId.get(storedRow.id) ?? [];
    const line = [
      storedRow.date,
      routine.name,
      routine.category?.name ?? '',
      storedRow.status,
      String(storedRow.isMakeup),
      storedRow.status === 'done' ? formatCompletionTime(records) : '',
      records.flatMap(({ note }) => note ?? []).join('\n'),
    ];
    return [line];
  });
}

/** Streams one line per settled occurrence: by date, then in the user's order of routines. */
export function writeCsv(
  { database }: ActionContext,
  file: Pick<ExportFile, 'append'>,
  task: Task,
): Promise<void> {
  return database.read(async (reader) => {
    file.append(strToU8(Papa.BYTE_ORDER_MARK + formatLines([HEADER])));
    const range = await findExportDateRange(reader);
    if (!range) return;
    const { routines } = await loadRoutineCatalog(reader);
    const dayCount = countDaysBetween(range.start, range.end) + 1;
    for (let dayIndex = 0; dayIndex < dayCount; dayIndex += DAYS_PER_PAGE) {
      await reportProgress(task, dayIndex / dayCount);
      const start = addDays(range.start, dayIndex);
      const pageRange = { start, end: addDays(start, DAYS_PER_PAGE - 1) };
      file.append(strToU8(formatLines(await loadLines(reader, routines, pageRange))));
    }
  });
}
