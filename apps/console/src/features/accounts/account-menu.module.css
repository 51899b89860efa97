.button {
  display: flex;
  align-items: center;
  gap: 0.625rem;
  margin: 0.75rem;
  padding: 0.625rem 0.75rem;
  border: 1px solid color-mix(in srgb, currentColor 25%, transparent);
  border-radius: var(--mantine-radius-md);
  background: var(--icc-primary-fill);
  text-align: start;
}

.button:hover {
  border-color: currentColor;
}

.initial {
  display: grid;
  place-items: center;
  width: 2rem;
  height: 2rem;
  border-radius: 50%;
  background: var(--icc-primary-on-fill);
  color: var(--icc-primary-fill);
  font-size: 0.875rem;
  font-weight: 700;
  line-height: 1;
}
