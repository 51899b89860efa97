.question {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  align-items: start;
  gap: 0.75rem clamp(0.5rem, 1.5vw, 1rem);
  padding: 1.25rem clamp(0.75rem, 2vw, 1.5rem);
  outline: none;
}

.question + .question {
  border-top: 1px solid var(--icc-line);
}

.question:focus {
  background: color-mix(in srgb, var(--icc-secondary-tint) 60%, var(--icc-surface));
}

.wording {
  display: grid;
  flex: 1 1 14rem;
  justify-items: start;
  min-width: 0;
  overflow-wrap: anywhere;
}

.answers {
  grid-column: 2;
  margin: 0;
  padding: 0 1rem;
  border-radius: var(--mantine-radius-md);
  background: var(--icc-background);
  list-style: none;
}

.answer,
.pair {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.25rem 1.5rem;
}

.answer {
  min-height: 3rem;
  padding-block: 0.25rem;
}

.answer + .answer {
  border-top: 1px solid var(--icc-line);
}

.pair {
  flex: 1 1 12rem;
  overflow-wrap: anywhere;
}

.given,
.expected {
  display: flex;
  align-items: center;
  gap: 0.5rem;
}

.item {
  min-width: 12%;
}

.given {
  min-width: 24%;
}

.given > svg {
  color: var(--icc-wrong-text);
}

.expected {
  color: var(--icc-muted-text);
}

.expected > svg {
  color: var(--icc-right-text);
}

@media (width < 36em) {
  .answers {
    grid-column: 1 / -1;
  }

  .answer {
    padding-block: 0.625rem;
  }
}
