.chart {
  --rule: linear-gradient(var(--icc-line) 0 0);
  display: flex;
  overflow-x: auto;
}

.axis {
  display: grid;
  flex: none;
  align-content: space-between;
  height: 11rem;
  margin-block-start: 1.5rem;
  margin-inline-end: 0.5rem;
  color: var(--icc-muted-text);
  font-size: 0.75rem;
  line-height: 1rem;
  text-align: end;
}

.column {
  display: grid;
  flex: 1 0 2.75rem;
  justify-items: center;
  gap: 0.5rem;
  padding: 2rem 0 0.5rem;
  border: 0;
  border-radius: var(--mantine-radius-md);
  outline-offset: -2px;
  background: none;
  color: inherit;
  cursor: pointer;
}

.column:hover {
  background: color-mix(in srgb, var(--icc-sunken) 60%, transparent);
}

.column:focus-visible {
  outline: 2px solid var(--icc-primary-border);
}

/* Its rules stand at the whole class, and at half. */
.plot {
  display: flex;
  flex-direction: column-reverse;
  align-items: center;
  width: 100%;
  height: 10rem;
  border-bottom: 1px solid var(--icc-outline);
  background:
    var(--rule) top / 100% 1px no-repeat,
    var(--rule) center / 100% 1px no-repeat;
}

.share {
  order: 1;
  padding-inline: 0.125rem;
  border-radius: 0.25rem;
  background: var(--icc-surface);
  font-size: 0.8125rem;
  font-weight: 700;
  line-height: 1.75;
}

.bar {
  flex: none;
  width: min(60%, 3rem);
}

.bar:last-child {
  border-radius: 0.375rem 0.375rem 0 0;
}

.bar + .bar {
  border-bottom: 2px solid var(--icc-surface);
}

.key {
  width: 0.875rem;
  height: 0.875rem;
  border-radius: 0.25rem;
}

/* Solid, hatched and hollow, so that colour is never the only difference. */
:is(.bar, .key)[data-miss='wrong'] {
  background: var(--icc-wrong-border);
}

:is(.bar, .key)[data-miss='partly'] {
  background: repeating-linear-gradient(
    135deg,
    var(--icc-awaiting-border) 0 2px,
    var(--icc-awaiting-tint) 2px 5px
  );
}

:is(.bar, .key)[data-miss='unanswered'] {
  background: var(--icc-sunken);
  box-shadow: inset 0 0 0 1px var(--icc-outline);
}
