.page {
  display: flex;
  flex-direction: column;
  gap: var(--mantine-spacing-lg);
  max-width: 72rem;
  margin-inline: auto;
  padding: min(var(--icc-gutter), 2rem) var(--icc-gutter) 2.5rem;
}

.page[data-wide] {
  max-width: none;
}

.header {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: var(--mantine-spacing-md);
}

.heading {
  flex: 1 1 16rem;
  min-width: 0;
}

.back {
  display: inline-flex;
  align-items: center;
  gap: 0.25rem;
  min-height: 2rem;
  margin-inline-start: -0.25rem;
  color: var(--icc-muted-text);
}

.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5rem 0.75rem;
  max-width: 100%;
}

@media (width < 36em) {
  .actions {
    width: 100%;
    column-gap: 0.5rem;
  }

  .actions > :global(.mantine-Button-root) {
    flex: 1 1 auto;
  }
}
