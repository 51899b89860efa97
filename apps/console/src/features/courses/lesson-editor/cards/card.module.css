.card {
  border: 1px solid var(--icc-line);
  border-radius: var(--mantine-radius-md);
  background: var(--icc-surface);
  scroll-margin-bottom: 1rem;
  transition: border-color 150ms;
}

/* A long lesson lays out only the cards that are in view. */
.card:not([data-open]) {
  content-visibility: auto;
  contain-intrinsic-block-size: auto 4.25rem;
}

.card:hover {
  border-color: var(--icc-outline);
}

.card[data-open] {
  border-color: var(--icc-primary-border);
  outline: 1px solid var(--icc-primary-border);
  /* On a layer of its own, typing doesn't repaint the cards around it. */
  will-change: opacity;
}

.card[data-dragging] {
  z-index: 1;
  box-shadow: var(--mantine-shadow-md);
}

.head {
  display: flex;
  align-items: center;
  padding: 0.25rem;
}

.handle {
  display: grid;
  flex: none;
  place-items: center;
  width: 1.75rem;
  height: 2.75rem;
  border-radius: var(--mantine-radius-sm);
  color: var(--icc-outline);
  cursor: grab;
  touch-action: none;
}

.opener {
  display: flex;
  flex: 1;
  align-items: center;
  gap: var(--mantine-spacing-sm);
  min-width: 0;
  min-height: 3.25rem;
  padding: 0.25rem;
  border-radius: var(--mantine-radius-sm);
  text-align: start;
}

.icon {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.25rem;
  height: 2.25rem;
  border-radius: var(--mantine-radius-sm);
  background: var(--icc-primary-tint);
  color: var(--icc-primary-text);
}

.words {
  display: grid;
  flex: 1;
  justify-items: start;
  min-width: 0;
  overflow-wrap: anywhere;
}

.name {
  font-weight: 500;
}

.name:not(:only-child),
.note {
  color: var(--icc-muted-text);
  font-size: var(--mantine-font-size-xs);
  font-weight: 400;
}

.name,
.note {
  display: inline-flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: 0.625rem;
}

.note[data-warning] {
  column-gap: 0.25rem;
  color: var(--icc-awaiting-text);
}

.body {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--mantine-spacing-md);
  padding: 0.25rem min(3vw, 2.25rem) var(--mantine-spacing-lg);
}

@media (width < 36em) {
  .icon {
    display: none;
  }
}
