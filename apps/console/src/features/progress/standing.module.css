.mark {
  display: inline-flex;
  align-items: center;
  gap: 0.25rem;
  min-height: 1.75rem;
  padding-inline: 0.5rem;
  border-radius: var(--mantine-radius-sm);
  color: var(--icc-outline);
  font-size: 0.875rem;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
  line-height: 1;
}

.mark[data-standing='inProgress'] {
  box-shadow: inset 0 0 0 1px var(--icc-line);
  color: var(--icc-secondary-text);
}

.mark[data-standing='completed'] {
  background: var(--icc-primary-tint);
  color: var(--icc-primary-text);
}

.mark[data-standing='awaiting'] {
  background: var(--icc-awaiting-fill);
  color: var(--icc-awaiting-on-fill);
}
