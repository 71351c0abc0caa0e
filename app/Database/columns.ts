import { getTableColumns } from 'drizzle-orm';

import { categories, events, occurrences, records, routines } from './schema';

const DEVICE_COLUMN_NAMES = [
  'revision',
  'dirty',
  'isRestore',
  'failureCode',
  'searchText',
] as const;

type DeviceColumnName = (typeof DEVICE_COLUMN_NAMES)[number];

function omitDeviceColumns<Columns extends object>(columns: Columns) {
  const entries = Object.entries(columns).filter(
    ([name]) => !DEVICE_COLUMN_NAMES.includes(name as DeviceColumnName),
  );
  return Object.fromEntries(entries) as Omit<Columns, DeviceColumnName>;
}

/** Selections that yield exactly the fields of each entity. */
export const entityColumns = {
  categories: omitDeviceColumns(getTableColumns(categories)),
  routines: omitDeviceColumns(getTableColumns(routines)),
  occurrences: omitDeviceColumns(getTableColumns(occurrences)),
  records: omitDeviceColumns(getTableColumns(records)),
  events: omitDeviceColumns(getTableColumns(events)),
};
