/** Takes up to one row more than a page, which shows that there is another. */
export function pageOf<Row, Cursor extends keyof Row>(
  fetched: Row[],
  size: number,
  cursor: Cursor,
) {
  const rows = fetched.slice(0, size);
  const last = fetched.length > size ? rows.at(-1) : undefined;
  return { rows, next: last ? last[cursor] : null };
}
