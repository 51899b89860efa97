.text {
  max-width: 46rem;
  margin-inline: auto;
  font: 2rem / var(--icc-arabic-leading) var(--icc-font-arabic);
  text-align: center;
}

.text[data-kind='quran'] {
  font: 2.125rem / 2.3 var(--icc-font-quran);
}

.text[data-kind='soundGrid'] {
  display: grid;
  font: clamp(1.25rem, 3vw, 2.25rem) / 2.2 var(--icc-font-letter);
}

.line {
  margin: 0;
}

.word {
  padding: 0 0.08em;
  border: none;
  border-radius: var(--mantine-radius-md);
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

[data-kind='soundGrid'] .line {
  display: grid;
  grid-template-columns: subgrid;
  grid-column: 1 / -1;
}

[data-kind='soundGrid'] .word {
  margin: 0.25rem;
  border: 1px solid var(--icc-line);
}

.word:hover,
.choice:hover {
  background: var(--icc-sunken);
}

.word[aria-pressed='true'] {
  background: color-mix(in srgb, var(--icc-secondary-border) 35%, transparent);
}

.marker {
  color: var(--icc-secondary-text);
}

.choice {
  display: flex;
  flex-direction: column;
  align-items: start;
  padding: 0.625rem 0.875rem;
  border: 1px solid var(--icc-line);
  border-radius: var(--mantine-radius-md);
  text-align: start;
}
