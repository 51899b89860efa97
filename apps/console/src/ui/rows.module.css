.rows {
  margin: 0;
  padding: 0;
  overflow: clip;
  border: 1px solid var(--icc-line);
  border-radius: var(--mantine-radius-lg);
  background: var(--icc-surface);
  list-style: none;
}

.row {
  position: relative;
  display: flex;
  align-items: center;
  gap: clamp(0.5rem, 1.5vw, 0.875rem);
  min-height: 4.5rem;
  padding: 0.75rem clamp(0.75rem, 2vw, 1.25rem);
  background: var(--icc-surface);
}

.row + .row {
  border-top: 1px solid var(--icc-line);
}

.row:has(.link:hover) {
  background: color-mix(in srgb, var(--icc-sunken) 50%, var(--icc-surface));
}

.row[data-dragging] {
  z-index: 1;
  box-shadow: var(--mantine-shadow-md);
}

.body {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.25rem 1rem;
  min-width: 0;
}

.text {
  flex: 1 1 clamp(9rem, 35vw, 16rem);
  min-width: 0;
}

.fact {
  display: inline-block;
  max-width: 100%;
}

.title {
  font-weight: 500;
}

.link {
  color: inherit;
  outline: none;
  text-decoration: none;
}

.link::after {
  content: '';
  position: absolute;
  inset: 0;
  z-index: 1;
  border-radius: var(--mantine-radius-lg);
}

.link:focus-visible::after {
  outline: 2px solid var(--icc-primary-border);
  outline-offset: -4px;
}

.row button {
  z-index: 2;
  flex: none;
}

/* With large text on a phone, the words take a line of their own, under the row's controls. */
@media (width < 20em) {
  .row {
    flex-wrap: wrap;
    justify-content: space-between;
  }

  .body {
    flex-basis: 100%;
    order: 1;
  }
}
