.cell {
  position: relative;
  min-width: 0;
  padding: 0.25rem;
  border: 1px dashed var(--icc-outline);
  border-radius: var(--mantine-radius-md);
  background: none;
  color: inherit;
  cursor: pointer;
  overflow-wrap: anywhere;
}

.cell:has(svg) {
  border: 1px solid var(--icc-line);
}

.cell svg {
  position: absolute;
  inset-block-start: 0.375rem;
  inset-inline-end: 0.375rem;
  color: var(--icc-secondary-text);
}

.cell:hover,
.cell[aria-current='true'] {
  border: 1px solid var(--icc-primary-border);
  background: var(--icc-primary-tint);
}
