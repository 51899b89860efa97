.area {
  padding: var(--mantine-spacing-sm);
  border: 1px solid var(--icc-line);
  border-radius: var(--mantine-radius-md);
  background: var(--icc-surface);
  transition: background-color 150ms;
}

.area[data-empty] {
  border: 1px dashed var(--icc-outline);
}

/* A failed upload's notice is a box of its own. */
.area:has(> * > [role='alert']) {
  padding: 0;
  border-color: transparent;
}

.area[data-accept] {
  border: 1px solid var(--icc-primary-border);
  outline: 1px solid var(--icc-primary-border);
  background: var(--icc-primary-tint);
}
