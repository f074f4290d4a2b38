function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Compares two JSON values, ignoring the order of object keys. */
export function isDeepEqual(first: unknown, second: unknown): boolean {
  if (!isRecord(first) || !isRecord(second)) return first === second;
  return Object.keys({ ...first, ...second }).every((key) => isDeepEqual(first[key], second[key]));
}
