export interface MergeResult<Values> {
  mergedValues: Values;
  /** Changed only on the server. The merge takes the server's value. */
  remoteFieldNames: (keyof Values)[];
  /** Changed to different values on both sides. The merge keeps the local value. */
  conflictingFieldNames: (keyof Values)[];
  /** False when the server already has every local change. */
  hasLocalChanges: boolean;
}

function isEqual(a: unknown, b: unknown): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}

/** A three-way merge by field. `base` is the version that the form was opened with. */
export function mergeValues<Values extends object>(
  base: Values,
  local: Values,
  remote: Values,
): MergeResult<Values> {
  const fieldNames = Object.keys(base) as (keyof Values)[];
  const differingNames = fieldNames.filter((name) => !isEqual(local[name], remote[name]));
  const localNames = differingNames.filter((name) => !isEqual(local[name], base[name]));

  const mergedValues = { ...remote };
  for (const name of localNames) {
    mergedValues[name] = local[name];
  }
  return {
    mergedValues,
    remoteFieldNames: differingNames.filter((name) => !localNames.includes(name)),
    conflictingFieldNames: localNames.filter((name) => !isEqual(remote[name], base[name])),
    hasLocalChanges: localNames.length > 0,
  };
}
