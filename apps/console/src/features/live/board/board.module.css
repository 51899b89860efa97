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
  width: fit-content;
  font: 2rem / 1.9 var(--icc-font-letter);
  text-align: start;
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

[data-kind='soundGrid'] .word {
  min-width: 2.75em;
  margin-block: 0.25rem;
  border: 1px solid var(--icc-line);
}

.word:hover,
.choice:hover {
  background: var(--icc-sunken);
}

.word[aria-pressed='true'] {
  background: var(--icc-secondary-fill);
  color: var(--icc-secondary-on-fill);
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
