.upNext {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-xs);
  font-size: var(--mantine-font-size-sm);
}

.label {
  flex: none;
  color: var(--icc-muted-text);
}

.names {
  display: flex;
  flex: 1;
  gap: 0.375rem;
  padding: 0.25rem;
  overflow-x: auto;
  scrollbar-width: thin;
}

.names button {
  flex: none;
  height: var(--icc-control);
  padding-inline: var(--mantine-spacing-sm);
  border: 0;
  border-radius: var(--mantine-radius-xl);
  background: var(--icc-sunken);
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.names button:hover {
  background: var(--icc-line);
}
