.door {
  display: grid;
  grid-template: auto 1fr / minmax(0, 1fr);
  min-height: 100dvh;
  background: var(--icc-surface);
}

.cover {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 1rem;
  padding: 2rem 1.5rem 1.5rem;
  overflow-wrap: anywhere;
}

.name {
  margin: 0;
  font: 700 clamp(1.375rem, 3.2vw, 2.75rem) / var(--icc-title-leading) var(--icc-font-heading);
  text-wrap: balance;
}

.purpose {
  display: none;
  max-width: 26rem;
  margin: 0.75rem 0 0;
  font-size: var(--mantine-font-size-lg);
}

.page {
  display: grid;
  grid-template: 1fr auto / minmax(0, 1fr);
  justify-items: center;
  gap: 2rem;
  padding: 2rem 1.5rem;
}

.column {
  width: min(100%, 24rem);
}

@media (width >= 52em) {
  .door {
    grid-template: 1fr / 5fr 6fr;
  }

  .cover {
    flex-flow: column;
    align-items: start;
    justify-content: end;
    gap: 1.5rem;
    margin: 1rem;
    padding: 3rem;
    border-radius: var(--mantine-radius-lg);
  }

  .purpose {
    display: block;
  }

  .column {
    align-self: center;
  }
}
