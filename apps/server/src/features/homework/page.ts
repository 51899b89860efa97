export const PAGE_SIZE = 50;

/** Takes up to one row more than a page, which shows that there is another. */
export function pageOf<Row extends { id: string }>(fetched: Row[], size = PAGE_SIZE) {
  const rows = fetched.slice(0, size);
  return { rows, next: fetched.length > size ? (rows.at(-1)?.id ?? null) : null };
}
