import type { Category } from '@Types/entities';
import { not } from 'drizzle-orm';

import { entityColumns } from './columns';
import type { Reader } from './database';
import { categories } from './schema';

/** Live categories in the user's order. */
export async function listCategories({ orm }: Reader): Promise<Category[]> {
  return orm
    .select(entityColumns.categories)
    .from(categories)
    .where(not(categories.deleted))
    .orderBy(categories.sortIndex, categories.id);
}
