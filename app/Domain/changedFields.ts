/** The fields of `current` whose JSON value differs from the one in `initial`. */
export function pickChangedFields<Values extends object>(
  initial: Values,
  current: Values,
): Partial<Values> {
  const changedEntries = Object.entries(current).filter(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(Reflect.get(initial, field)),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
