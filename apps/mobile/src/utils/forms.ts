/** The values that the user changed, so that a PATCH overwrites nothing else. */
export function pickDirtyValues<Values extends object>(
  values: Values,
  dirtyFields: Partial<Record<keyof Values, unknown>>,
): Partial<Values> {
  const dirtyEntries = Object.entries(values).filter(([name]) => dirtyFields[name as keyof Values]);
  return Object.fromEntries(dirtyEntries) as Partial<Values>;
}
