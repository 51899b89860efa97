.checklist {
  padding: clamp(1rem, 3vw, 2rem);
}

.steps {
  margin: 1.5rem 0 0;
  padding: 0;
  list-style: none;
}

.step {
  position: relative;
  display: flex;
  align-items: start;
  gap: 1rem;
}

.step:not(:last-child) {
  padding-bottom: 1.5rem;
}

/* The thread that joins the stars. */
.step:not(:last-child)::before {
  content: '';
  position: absolute;
  inset-block: 2.75rem 0;
  inset-inline-start: calc(1.375rem - 0.5px);
  border-inline-start: 1px solid var(--icc-outline);
  opacity: 0.5;
}

.words {
  flex: 1 1 16rem;
}
