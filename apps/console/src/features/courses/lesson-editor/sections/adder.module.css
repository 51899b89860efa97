.adder {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  padding: 0.25rem;
  border: 1px dashed var(--icc-outline);
  border-radius: var(--mantine-radius-md);
}

.option {
  display: flex;
  flex: 1 0 4.75rem;
  align-items: center;
  justify-content: center;
  gap: 0.25rem 0.5rem;
  padding: 0.625rem 0.25rem;
  border-radius: var(--mantine-radius-sm);
  color: var(--icc-primary-text);
  font-size: var(--mantine-font-size-sm);
  font-weight: 500;
  text-align: center;
}

.adder:has(> :nth-child(3)) > .option {
  flex-direction: column;
  justify-content: start;
  font-size: var(--mantine-font-size-xs);
}

@media (width < 36em) {
  .option {
    flex-direction: column;
    justify-content: start;
  }
}

.option:hover {
  background: var(--icc-primary-tint);
}
