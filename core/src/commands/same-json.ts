function hasFields(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Equal once stored as JSON: in any order, and undefined counts as absent. */
export function isSameJson(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (!hasFields(a) || !hasFields(b)) return false;
  return (
    Object.keys(a).every(key => isSameJson(a[key], b[key])) &&
    Object.keys(b).every(key => key in a || b[key] === undefined)
  );
}
