/** Like an object spread, but a field that is `undefined` in `changes` keeps its value in `base`. */
export function mergeFields<Base extends object, Changes extends object>(
  base: Base,
  changes: Changes,
): Base & Omit<Changes, keyof Base> {
  const definedEntries = Object.entries(changes).filter(([, value]) => value !== undefined);
  return { ...changes, ...base, ...Object.fromEntries(definedEntries) };
}
