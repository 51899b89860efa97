.palettes {
  display: grid;
  grid-template-columns: repeat(4, minmax(0, 1fr));
  gap: 0.75rem;
}

.palette {
  display: grid;
  align-content: start;
  gap: 0.375rem;
  border-radius: var(--mantine-radius-md);
  color: var(--icc-muted-text);
  font-size: var(--mantine-font-size-xs);
  text-align: center;
  overflow-wrap: anywhere;
}

.swatch {
  width: 100%;
  height: 3rem;
  border-radius: inherit;
  outline: 2px solid transparent;
  outline-offset: 2px;
  transition: outline-color 150ms;
}

.palette:hover .swatch {
  outline-color: var(--icc-line);
}

.palette[aria-pressed='true'] {
  color: var(--icc-text);
  font-weight: 700;
}

.palette[aria-pressed='true'] .swatch {
  outline-color: currentColor;
}
