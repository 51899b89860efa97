.cover {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0.75rem 2rem;
  padding: 1rem min(var(--icc-gutter), 1.5rem);
  border-radius: var(--mantine-radius-lg);
}

.code {
  font-size: min(2.25rem, 10vw);
  font-weight: 700;
  line-height: 1.25;
  letter-spacing: 0.08em;
  user-select: all;
}

.closed {
  font: 700 1.75rem / 1.6 var(--icc-font-heading);
}

.actions > :is(button, a) {
  flex: 1 1 auto;
  border-color: color-mix(in srgb, currentColor 45%, transparent);
}

.actions > [aria-haspopup='menu'] {
  flex: none;
  width: var(--icc-control);
  height: var(--icc-control);
  background: var(--icc-primary-fill);
  color: inherit;
}

/* The main action, in the cover's colours reversed. */
.actions > button:first-child:not([data-loading]) {
  background: var(--icc-primary-on-fill);
  color: var(--icc-primary-fill);
  border-color: transparent;
}

/* Beside the code, where it can't be left on a row of its own. */
@media (20em <= width < 36em) {
  .code {
    font-size: 2rem;
  }

  .actions {
    flex-basis: 100%;
  }

  .actions > [aria-haspopup='menu'] {
    position: absolute;
    inset-block-start: 0.25rem;
    inset-inline-end: 0.25rem;
    border-color: transparent;
    background: none;
  }
}
