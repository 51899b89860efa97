.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: var(--mantine-spacing-lg);
}

.column {
  display: flex;
  flex-direction: column;
  gap: var(--mantine-spacing-sm);
  min-height: 0;
}

.sheet {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 10rem;
  max-height: 80dvh;
  overflow: hidden;
  border: 1px solid var(--icc-line);
  border-radius: var(--mantine-radius-lg);
  background: var(--icc-surface);
}

.sheetHead {
  padding: 0.625rem 1rem;
  border-bottom: 1px solid var(--icc-line);
}

.sheetBody {
  flex: 1;
  margin: 0;
  padding: 0.5rem 1rem;
  overflow-y: auto;
}

@media (width >= 62em) {
  .columns {
    grid-template-columns: minmax(0, 1fr) 22.5rem;
  }

  /* The teacher never scrolls the page away from a raised hand. */
  .column {
    height: max(32rem, 100dvh - 10.5rem);
  }

  .sheet {
    max-height: none;
  }
}
