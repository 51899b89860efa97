.cap {
  flex: none;
  min-width: 1.375rem;
  padding: 0 0.3125rem;
  border: 1px solid color-mix(in srgb, currentColor 35%, transparent);
  border-radius: 6px;
  background: none;
  color: inherit;
  font: 500 0.75rem / 1.25rem var(--icc-font-body);
}

.legend {
  display: flex;
  flex-wrap: wrap;
  gap: 0.25rem 1rem;
  margin: 0;
  color: var(--icc-muted-text);
  font-size: var(--mantine-font-size-xs);
}

.legend div {
  display: flex;
  align-items: center;
  gap: 0.375rem;
}

.legend dd {
  margin: 0;
}

@media (pointer: coarse), (width < 36em) {
  .cap,
  .legend,
  :global(.mantine-Button-section):has(> .cap) {
    display: none;
  }
}
