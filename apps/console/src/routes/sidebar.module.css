.sidebar {
  display: flex;
  flex-direction: column;
  height: 100%;
  overflow-y: auto;
  /* Keeps a white or black cover apart from the page. */
  box-shadow: 0 0 0 1px color-mix(in srgb, var(--icc-line) 40%, transparent);
}

.institute {
  display: grid;
  justify-items: start;
  gap: 0.75rem;
  padding: 2rem 1.5rem 1.5rem;
  font: 700 var(--mantine-font-size-lg) / var(--icc-title-leading) var(--icc-font-heading);
  overflow-wrap: anywhere;
}

.assistant {
  display: flex;
  flex: none;
  align-items: center;
  gap: 0.75rem;
  min-height: 3rem;
  margin: 0 0.75rem 0.75rem;
  padding-inline: calc(0.875rem - 1px);
  border: 1px solid color-mix(in srgb, currentColor 35%, transparent);
  border-radius: var(--mantine-radius-md);
  background: none;
  color: inherit;
  font-weight: 500;
  cursor: pointer;
  transition: background-color 150ms;
}

.sections {
  display: grid;
  flex: 1;
  align-content: start;
  gap: 0.25rem;
  padding-inline-start: 0.75rem;
}

.section {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  min-height: 3rem;
  padding-inline: 0.875rem;
  border-start-start-radius: var(--mantine-radius-md);
  border-end-start-radius: var(--mantine-radius-md);
  color: inherit;
  font-weight: 500;
  text-decoration: none;
  transition: background-color 150ms;
}

.assistant:hover,
.section:hover {
  background: color-mix(in srgb, currentColor 10%, transparent);
}

.section[aria-current] {
  background: var(--icc-background);
  color: var(--icc-primary-text);
}

.sections .section:focus-visible {
  outline: 2px solid currentColor;
  outline-offset: -5px;
}

.count {
  min-width: 1.5rem;
  margin-inline-start: auto;
  padding-inline: 0.4rem;
  border-radius: 1rem;
  background: var(--icc-secondary-fill);
  color: var(--icc-secondary-on-fill);
  font-size: var(--mantine-font-size-xs);
  font-weight: 700;
  line-height: 1.5rem;
  text-align: center;
}

/* On a small laptop, every section and the account still fit without scrolling. */
@media (height < 47rem) and (pointer: fine) {
  .institute {
    grid-template-columns: auto 1fr;
    align-items: center;
    padding: 1rem;
    font-size: var(--mantine-font-size-md);
  }

  .assistant,
  .section {
    min-height: 2.5rem;
  }
}
