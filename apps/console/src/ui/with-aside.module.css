.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: var(--mantine-spacing-lg);
}

@media (width >= 72em) {
  .columns {
    grid-template-columns: minmax(0, 1fr) 376px;
  }

  .aside {
    position: sticky;
    top: var(--mantine-spacing-lg);
  }
}
