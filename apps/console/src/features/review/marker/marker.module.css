.marker,
.tools {
  display: flex;
  flex-direction: column;
  gap: var(--mantine-spacing-md);
  outline: none;
}

.sheet {
  display: flex;
  flex-direction: column;
  gap: var(--mantine-spacing-md);
  padding: min(var(--icc-gutter), 1.5rem);
}

.written {
  margin-top: 0.25rem;
  padding: 0.5rem 1rem;
  border-radius: var(--mantine-radius-md);
  background: var(--icc-sunken);
  white-space: pre-wrap;
}

.words {
  text-align: center;
}

.hint {
  color: var(--icc-muted-text);
  font-size: var(--mantine-font-size-xs);
  text-align: center;
  text-wrap: balance;
}

.unbroken {
  white-space: nowrap;
}

.ayaNumber {
  color: var(--icc-secondary-text);
}

.word {
  padding: 0 0.15em;
  border: 0;
  border-radius: var(--mantine-radius-sm);
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.word:hover {
  background: var(--icc-sunken);
}

.word[data-watched] {
  background: var(--icc-awaiting-tint);
  outline: 1px dashed var(--icc-awaiting-border);
  outline-offset: -1px;
}

.word[data-watched]:focus-visible {
  outline: revert;
}

.word[aria-pressed='true'] {
  background: var(--icc-wrong-tint);
  box-shadow: inset 0 -2px var(--icc-wrong-text);
  color: var(--icc-wrong-text);
}

.pins {
  display: flex;
  flex-direction: column;
  gap: var(--mantine-spacing-xs);
}

.pin {
  border: 1px solid var(--icc-line);
  border-radius: var(--mantine-radius-md);
  padding: 0.25rem 0.75rem;
}

.pin[data-open] {
  border-color: var(--icc-primary-border);
}

.actions {
  position: sticky;
  bottom: 0.5rem;
  z-index: 3;
  display: flex;
  flex-wrap: wrap;
  justify-content: end;
  gap: 0.25rem 0.5rem;
  padding: 0.625rem;
  border: 1px solid var(--icc-line);
  border-radius: var(--mantine-radius-lg);
  background: var(--icc-surface);
  box-shadow: var(--mantine-shadow-md);
}

.extra {
  max-width: 100%;
  margin-inline-end: auto;
}

@media (width < 36em) {
  .extra {
    flex-basis: 100%;
    text-align: center;
  }

  .actions > button {
    flex: 1 1 auto;
    padding-inline: 0.75rem;
  }
}

/* With large text, it would hide the words being heard. */
@media (height < 30em) {
  .actions {
    position: static;
  }
}
