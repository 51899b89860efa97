.strip {
  display: grid;
  grid-template-columns: repeat(var(--juz-in-row, 15), minmax(0, 1fr));
  gap: 0.5em 0.3em;
  margin: 0.9em 0 0;
  padding: 0;
  color: var(--icc-muted-text);
  font-size: 0.6875rem;
  line-height: 1.6;
  list-style: none;
  text-align: center;
  white-space: nowrap;
}

.gauge {
  display: grid;
  align-items: end;
  height: 1.75rem;
  overflow: clip;
  border-radius: 0.25rem;
  background: var(--icc-sunken);
}

.gauge > span {
  background: var(--icc-primary-border);
}
