/** Saving only what a form changed keeps a companion's edits to the other fields. */
export function pickChangedFields<Fields extends object>(
  initialFields: Fields,
  fields: Fields,
): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const name in fields) {
    if (fields[name] !== initialFields[name]) {
      changes[name] = fields[name];
    }
  }
  return changes;
}
