export interface PageQuery {
  cursor?: string | undefined;
  limit: number;
}

/** Makes a page of rows that were read with a limit one higher, to learn whether more follow. */
export function pageFrom<Row>(rows: Row[], limit: number, cursorAfter: (last: Row) => number) {
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  return { items, next: last && rows.length > limit ? String(cursorAfter(last)) : null };
}

export const wholeList = <Item>(items: Item[]) => ({ items, next: null });
