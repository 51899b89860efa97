.keyboard {
  position: sticky;
  bottom: var(--mantine-spacing-xs);
  z-index: 20;
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(clamp(1.875rem, 6%, 3rem), 1fr));
  gap: 3px;
  padding: var(--mantine-spacing-xs);
  border: 1px solid var(--icc-line);
  border-radius: var(--mantine-radius-md);
  background: var(--icc-sunken);
  box-shadow: var(--mantine-shadow-lg);
}

/* Three rows of letters, then the harakat on a row of their own. */
@media (width >= 36em) {
  .keyboard {
    grid-template-columns: repeat(13, 1fr);
  }
}

.key {
  display: grid;
  place-items: center;
  border-radius: var(--mantine-radius-sm);
  background: var(--icc-surface);
  font: 1.375rem / 1.8 var(--icc-font-letter);
}

.key[data-sign],
.key:hover {
  background: var(--icc-primary-tint);
}

.key:active {
  background: var(--icc-line);
}
