.board {
  display: grid;
  place-content: center;
  min-height: 100dvh;
  padding: var(--icc-gutter);
  text-align: center;
}

.close {
  position: absolute;
  inset-block-start: 1rem;
  inset-inline-end: 1rem;
  color: inherit;
}

.code {
  margin: 0;
  font-size: 11vw;
  font-weight: 700;
  line-height: 1.5;
  letter-spacing: 0.06em;
  white-space: nowrap;
}

.help {
  margin: 0;
  font-size: clamp(1rem, 2.2vw, 2rem);
}
