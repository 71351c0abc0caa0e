import { type Category, CATEGORY_COLORS, type CategoryColor } from '@Types/entities';

import { sanitizeText } from './text';

function normalizeCategoryName(name: string): string {
  return sanitizeText(name).normalize('NFC').toLowerCase();
}

/** Ignores case and outer spaces. */
export function findCategoryByName<Item extends Pick<Category, 'name'>>(
  categories: readonly Item[],
  name: string,
): Item | undefined {
  const normalizedName = normalizeCategoryName(name);
  return categories.find((category) => normalizeCategoryName(category.name) === normalizedName);
}

/** True when a category other than `categoryId` has `name`. */
export function isCategoryNameTaken(
  categories: readonly Category[],
  name: string,
  categoryId: string,
): boolean {
  const otherCategories = categories.filter(({ id }) => id !== categoryId);
  return findCategoryByName(otherCategories, name) !== undefined;
}

/** The first of the least used colors. */
export function selectCategoryColor(categories: readonly Pick<Category, 'color'>[]): CategoryColor {
  const countUses = (color: CategoryColor) =>
    categories.filter((category) => category.color === color).length;
  return CATEGORY_COLORS.reduce((selected, color) =>
    countUses(color) < countUses(selected) ? color : selected,
  );
}
