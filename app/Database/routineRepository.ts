import type { Routine } from '@Types/entities';
import { and, eq, not } from 'drizzle-orm';

import { entityColumns } from './columns';
import type { Reader } from './database';
import { routines } from './schema';

/** Live routines, inactive ones included, by `sortIndex`. */
export async function listRoutines({ orm }: Reader): Promise<Routine[]> {
  return orm
    .select(entityColumns.routines)
    .from(routines)
    .where(not(routines.deleted))
    .orderBy(routines.sortIndex, routines.id);
}

export async function findRoutine({ orm }: Reader, id: string): Promise<Routine | null> {
  const [routine] = await orm
    .select(entityColumns.routines)
    .from(routines)
    .where(and(eq(routines.id, id), not(routines.deleted)));
  return routine ?? null;
}
