.page {
  display: grid;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr);
  height: 100dvh;
  min-height: 22rem;
}

.inbox,
.thread {
  display: flex;
  flex-direction: column;
  min-height: 0;
}

.inbox {
  overflow-y: auto;
}

.thread {
  justify-content: center;
  background: var(--icc-surface);
}

.entry {
  display: flex;
  gap: 0.75rem;
  padding: 0.875rem 1.25rem;
  border-top: 1px solid var(--icc-line);
  color: inherit;
  outline-offset: -3px;
  text-decoration: none;
}

.entry:hover {
  background: var(--icc-sunken);
}

.entry[aria-current] {
  padding-inline-end: calc(1.25rem - 3px);
  border-inline-end: 3px solid var(--icc-primary-border);
  background: var(--icc-surface);
}

.header,
.composer {
  padding: 0.75rem clamp(0.75rem, 2vw, 1.5rem);
}

.header {
  border-bottom: 1px solid var(--icc-line);
}

.composer {
  border-top: 1px solid var(--icc-line);
}

/* Reversed, so that it opens at the newest message and stays put as older ones are added. */
.scroller {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  min-height: 0;
  padding: 1rem clamp(0.75rem, 2vw, 1.5rem);
  overflow-y: auto;
  outline-offset: -3px;
}

.bubble {
  display: grid;
  gap: 0.375rem;
  max-width: min(88%, 36rem);
  padding: 0.625rem 0.875rem 0.5rem;
  border-radius: 1rem;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.bubble:has(audio) {
  width: 22rem;
}

.bubble[data-kind='question'] {
  align-self: start;
  border-end-start-radius: 0.25rem;
  background: var(--icc-sunken);
}

.bubble:not([data-kind='question']) {
  align-self: end;
  border-end-end-radius: 0.25rem;
  background: var(--icc-primary-tint);
}

.bubble[data-kind='announcement'] {
  background: var(--icc-secondary-tint);
}

.tag {
  display: flex;
  align-items: center;
  gap: 0.625rem;
  min-height: 2.75rem;
  padding: 0.375rem 0.625rem;
  border-radius: var(--mantine-radius-sm);
  background: var(--icc-surface);
  color: var(--icc-primary-text);
  text-align: start;
}

@media (width < 62em) {
  .page {
    height: calc(100dvh - max(var(--icc-top-bar), 3rem));
  }
}

@media (width < 20em) {
  .page {
    min-height: 36rem;
  }

  .entry > :first-child {
    display: none;
  }
}

@media (width < 48em) {
  .page[data-open] .inbox,
  .page:not([data-open]) .thread {
    display: none;
  }
}

@media (width >= 48em) {
  .page {
    grid-template-columns: clamp(19rem, 32%, 24rem) minmax(0, 1fr);
  }

  .thread {
    border-inline-start: 1px solid var(--icc-line);
  }
}
