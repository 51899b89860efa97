.picture {
  position: relative;
  display: grid;
  grid-template: 100% / 100%;
  flex: none;
  place-items: center;
  aspect-ratio: 16 / 9;
  overflow: hidden;
  border-radius: var(--mantine-radius-lg);
  background: var(--icc-sunken);
}

.mirror {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
  scale: -1 1;
}

.switches {
  position: absolute;
  bottom: 0.625rem;
}
