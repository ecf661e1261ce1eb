/** Ignores an `undefined` value, which JSON would store as a missing field. */
export function applyPatch<Fields extends object>(fields: Fields, patch: Partial<Fields>): Fields {
  const definedEntries = Object.entries(patch).filter(([, value]) => value !== undefined);
  return { ...fields, ...Object.fromEntries(definedEntries) };
}
