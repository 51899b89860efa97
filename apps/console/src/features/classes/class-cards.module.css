.cards {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 18rem), 1fr));
  gap: var(--mantine-spacing-md);
  margin: 0;
  padding: 0;
  list-style: none;
}

.card {
  display: grid;
  grid-template: 1fr auto / minmax(0, 1fr);
  height: 100%;
  overflow: clip;
  border-radius: var(--mantine-radius-lg);
  background: var(--icc-surface);
  box-shadow: 0 0 0 1px var(--icc-line);
  text-decoration: none;
  transition: box-shadow 150ms;
}

.card:hover {
  box-shadow: 0 0 0 2px var(--icc-primary-border);
}

.cover {
  display: flex;
  flex-direction: column;
  justify-content: end;
  min-height: 8.5rem;
  padding: 1.25rem;
}

.name {
  font: 700 1.375rem / var(--icc-title-leading) var(--icc-font-heading);
}

.foot {
  padding: 0.875rem 1.25rem;
  color: var(--icc-muted-text);
}

.code {
  color: var(--icc-text);
  font-size: 0.875rem;
  font-weight: 700;
  letter-spacing: 0.06em;
}
