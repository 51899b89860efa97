.scroller {
  --name-width: clamp(min(8.5rem, 38vw), 20vw, 15rem);
  max-height: calc(100dvh - var(--icc-top-bar) - min(9.5rem, 20dvh));
  overflow: auto;
  overflow-anchor: none;
  isolation: isolate;
  border: 1px solid var(--icc-line);
  border-radius: var(--mantine-radius-lg);
  background: var(--icc-surface);
  /* A focused cell scrolls clear of the headings that stay in place. */
  scroll-padding-block: 8rem 1rem;
  scroll-padding-inline-start: var(--name-width);
}

.table {
  width: 100%;
  border-spacing: 0;
  table-layout: fixed;
}

.table :where(th, td) {
  padding: 0;
  border-bottom: 1px solid var(--icc-line);
}

.table thead {
  position: sticky;
  top: 0;
  z-index: 2;
  color: var(--icc-muted-text);
}

.table tr {
  background: var(--icc-surface);
}

.row:hover {
  background: color-mix(in srgb, var(--icc-sunken) 40%, var(--icc-surface));
}

.name {
  position: sticky;
  inset-inline-start: 0;
  z-index: 1;
  width: var(--name-width);
  padding: 0.25rem min(2.5vw, 1.25rem);
  border-inline-end: 1px solid var(--icc-line);
  background: inherit;
  font-size: var(--mantine-font-size-sm);
  font-weight: 500;
  text-align: start;
}

.note {
  color: var(--icc-muted-text);
  font-size: var(--mantine-font-size-xs);
  font-weight: 400;
}

.concern {
  composes: note;
  color: var(--icc-awaiting-text);
}

.flag {
  margin-inline-start: 0.375rem;
  color: var(--icc-awaiting-text);
  vertical-align: middle;
}

.table a:hover {
  color: var(--icc-primary-text);
  text-decoration: underline;
}

.lesson {
  position: relative;
  padding: 0.75rem 0.5rem 0.625rem;
  font-size: var(--mantine-font-size-xs);
  font-weight: 500;
  vertical-align: top;
}

.title {
  margin-top: 0.25rem;
}

.cell {
  display: grid;
  place-items: center;
  width: 100%;
  height: 3rem;
  padding: 0;
  border: 0;
  border-radius: var(--mantine-radius-md);
  outline-offset: -3px;
  background: none;
  cursor: pointer;
}

.cell:hover {
  outline: 1px solid var(--icc-outline);
}

.cell:focus-visible {
  outline: 2px solid var(--icc-primary-border);
}
