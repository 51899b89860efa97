.bar {
  position: sticky;
  top: var(--icc-top-bar);
  z-index: 30;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 var(--mantine-spacing-sm);
  min-height: 3.75rem;
  padding: 0.25rem min(var(--icc-gutter), 2rem);
  border-bottom: 1px solid var(--icc-line);
  background: var(--icc-surface);
}

.columns {
  display: flex;
  align-items: start;
  justify-content: center;
  gap: 2rem;
  padding: var(--mantine-spacing-lg) min(var(--icc-gutter), 2rem) 2rem;
}

.writing {
  display: flex;
  flex: 0 1 48rem;
  flex-direction: column;
  gap: var(--mantine-spacing-xl);
  min-width: 0;
}

.phone {
  position: sticky;
  top: 5.25rem;
  flex: 0 0 376px;
}

.title {
  margin-inline: -0.5rem;
  padding: 0.125rem 0.5rem;
  border-radius: var(--mantine-radius-sm);
  font: 700 var(--mantine-h1-font-size) / var(--icc-title-leading) var(--icc-font-heading);
}

.title:is(:hover, :focus) {
  background: var(--icc-sunken);
}

.notice {
  flex-basis: 100%;
  padding-block: 0.25rem;
}

.notice:empty {
  display: none;
}

.bar > a {
  max-width: 40%;
  line-height: var(--icc-title-leading);
}

.tools {
  margin-inline-start: auto;
}

/* Always two rows, so that the page doesn't jump as the save status changes. */
@media (width < 36em) {
  .bar {
    row-gap: 0.25rem;
    padding-bottom: 0.5rem;
  }

  /* A course's title would fill the bar, so the way back is its arrow alone. */
  .bar > a {
    min-width: 2rem;
    margin-inline-end: auto;
    padding-inline-start: 0.75rem;
    font-size: 0;
  }

  .tools {
    flex-basis: 100%;
    justify-content: space-between;
  }
}

@media (height < 30em) {
  .bar {
    position: static;
  }
}
