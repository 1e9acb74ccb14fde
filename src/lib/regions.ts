export interface RegionGroup<Item> {
  region: string;
  items: Item[];
}

/**
 * Regions in `localTimeZone` come first, then the order is alphabetical, so that adding or
 * removing an item never reorders the groups. Items keep their input order.
 */
export function groupByRegion<Item>(
  items: readonly Item[],
  getHall: (item: Item) => { region: string; timeZone: string },
  localTimeZone: string,
): RegionGroup<Item>[] {
  const groups = new Map<string, RegionGroup<Item>>();
  for (const item of items) {
    const { region } = getHall(item);
    const group = groups.get(region) ?? { region, items: [] };
    group.items.push(item);
    groups.set(region, group);
  }
  const isLocal = (group: RegionGroup<Item>) =>
    group.items.some((item) => getHall(item).timeZone === localTimeZone);
  return [...groups.values()].sort(
    (a, b) => Number(isLocal(b)) - Number(isLocal(a)) || a.region.localeCompare(b.region),
  );
}
