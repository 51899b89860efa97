.days {
  flex-wrap: nowrap;
  overflow-x: auto;
}

.student {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(max(8rem, 40%), 1fr));
  column-gap: 0.5rem;
  padding: 0.5rem;
}

.student + .student {
  border-top: 1px solid var(--icc-line);
}

.cell {
  display: flex;
  flex-direction: column;
  align-items: start;
  gap: 2px;
  min-height: 3.5rem;
  padding: 0.5rem 0.75rem;
  border-radius: var(--mantine-radius-md);
  text-align: start;
}

button.cell:enabled:hover {
  background: var(--icc-sunken);
}

.cell:disabled {
  cursor: default;
}

.across {
  grid-column: 1 / -1;
}

/* The name, then the two short portions side by side, then the long one. */
@media (width < 48em) {
  .cell:is(:first-child, :nth-child(4)) {
    grid-column: 1 / -1;
  }
}

@media (width >= 48em) {
  .student {
    grid-template-columns: minmax(0, 4fr) minmax(0, 3fr) minmax(0, 4fr) minmax(0, 5fr);
  }
}
