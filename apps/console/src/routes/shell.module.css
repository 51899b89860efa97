.frame {
  position: sticky;
  top: 0;
  z-index: var(--mantine-z-index-app);
}

.spine {
  display: none;
  height: 100dvh;
}

.bar {
  display: flex;
  align-items: center;
  gap: 0.25rem;
  min-height: var(--icc-top-bar);
  padding-inline: 0.25rem 1rem;
}

.burger {
  display: grid;
  flex: none;
  place-items: center;
  width: 3rem;
  height: 3rem;
  border-radius: var(--mantine-radius-md);
  outline-offset: -4px;
}

.main {
  min-width: 0;
  outline: none;
  transition: opacity 150ms;
}

.main[aria-busy='true'] {
  opacity: 0.5;
  transition-delay: 250ms;
}

.offline {
  padding: 1rem var(--icc-gutter) 0;
}

.skip {
  position: absolute;
  z-index: 1;
  margin: 0.5rem;
  padding: 0.5rem 1rem;
  border-radius: var(--mantine-radius-md);
  background: var(--icc-surface);
  color: var(--icc-text);
}

.skip:not(:focus) {
  translate: 0 -200%;
}

@media (width >= 62em) {
  .shell {
    display: grid;
    grid-template-columns: 14.5rem 1fr;
    align-items: start;
  }

  .spine {
    display: block;
  }

  .bar {
    display: none;
  }
}

/* With large text, or on a phone held sideways, the page needs all the height. */
@media (width < 62em) and (height < 30em) {
  .frame {
    position: relative;
  }
}
