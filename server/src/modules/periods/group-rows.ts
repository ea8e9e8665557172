export type Group<Row> = [Row, ...Row[]];

/** Groups appear in the order of their first rows. `Map.groupBy` needs Node 21. */
export function groupRows<Row>(rows: Row[], getKey: (row: Row) => string | null): Group<Row>[] {
  const groups = new Map<string | null, Group<Row>>();
  for (const row of rows) {
    const group = groups.get(getKey(row));
    if (group) group.push(row);
    else groups.set(getKey(row), [row]);
  }
  return [...groups.values()];
}
