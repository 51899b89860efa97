.khatam {
  --ground: var(--icc-primary-tint);
  --edge: var(--icc-primary-border);
  position: relative;
  display: inline-grid;
  flex: none;
  place-items: center;
  aspect-ratio: 1;
  color: var(--icc-primary-text);
  font-weight: 700;
  line-height: 1;
}

.khatam[data-variant='outlined'] {
  --ground: var(--icc-surface);
  --edge: var(--icc-outline);
  color: var(--icc-muted-text);
}

.khatam[data-variant='filled'] {
  --ground: var(--icc-primary-fill);
  color: var(--icc-primary-on-fill);
}

.khatam[data-variant='onCover'] {
  --ground: var(--icc-primary-fill);
  --edge: currentColor;
  color: var(--icc-primary-on-fill);
}

.star {
  position: absolute;
  inset: 0;
  fill: var(--ground);
  stroke: var(--edge);
  stroke-width: 1.25;
  stroke-linejoin: round;
}

.content {
  position: relative;
  display: flex;
}
