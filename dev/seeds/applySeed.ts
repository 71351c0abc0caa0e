import type { Reader } from '@Database/database';
import { enqueuePhotoUpload } from '@Database/photoUploadRepository';
import { syncedTables } from '@Database/schema';
import { getLocalDate } from '@Domain/dates';
import type { ActionContext } from '@Services/services';
import type { DateString, EntityCollections } from '@Types/entities';

import { generateDemoSeed } from './demoSeed';
import { drawPhoto } from './drawPhoto';
import { generateLargeSeed } from './largeSeed';
import { saveCollections } from './saveCollections';

const PAGE_SIZE_BYTES = 65_536;
const CACHE_SIZE_KIB = 200_000;

const GENERATORS = new Map<string, (today: DateString) => EntityCollections>([
  ['demo', generateDemoSeed],
  ['large', generateLargeSeed],
]);

async function isDatabaseEmpty({ orm }: Reader): Promise<boolean> {
  for (const table of Object.values(syncedTables)) {
    const rows = await orm.select({ id: table.id }).from(table).limit(1);
    if (rows.length > 0) return false;
  }
  return true;
}

/**
 * With SQLite's default page and cache sizes, the `large` seed makes so many small writes to a
 * browser's file system that it takes minutes. A database in WAL mode keeps its page size.
 */
async function configureBulkInsert({ orm }: Reader): Promise<void> {
  await orm.run(`PRAGMA page_size = ${PAGE_SIZE_BYTES}`);
  await orm.run('VACUUM');
  await orm.run(`PRAGMA cache_size = -${CACHE_SIZE_KIB}`);
}

/** Fills an empty database with the named seed. A database that has any row is left as it is. */
export async function applySeed(
  { database, services }: ActionContext,
  seedName: string,
): Promise<void> {
  const generateSeed = GENERATORS.get(seedName);
  if (!generateSeed) {
    throw new Error(`seedName ${seedName} is not one of ${[...GENERATORS.keys()].join(', ')}`);
  }
  if (!(await database.read(isDatabaseEmpty))) return;
  if (seedName === 'large') await database.read(configureBulkInsert);
  await database.write(async (transaction) => {
    const rows = generateSeed(getLocalDate(transaction.now));
    await saveCollections(transaction, rows);
    const photoKeys = rows.records.flatMap(({ photoRemoteKey }) => photoRemoteKey ?? []);
    for (const [variant, key] of photoKeys.entries()) {
      await services.photoFiles.write(key, await drawPhoto(variant));
      await enqueuePhotoUpload(transaction, key);
    }
  });
}
