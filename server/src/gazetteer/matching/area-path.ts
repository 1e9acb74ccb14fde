import type { GazetteerEntry } from '../gazetteer.types';

const CITY_DEPTH = 3;

const truncatePath = (entry: GazetteerEntry, depth: number) =>
  entry.areaPath.split('/', depth).join('/');

export const getCountryCode = (entry: GazetteerEntry) => truncatePath(entry, 1);

/** An area contains itself. */
export const containsEntry = (area: GazetteerEntry, entry: GazetteerEntry) =>
  `${entry.areaPath}/`.startsWith(`${area.areaPath}/`);

export const areInSameCity = (first: GazetteerEntry, second: GazetteerEntry) =>
  truncatePath(first, CITY_DEPTH) === truncatePath(second, CITY_DEPTH);
