.growing {
  min-width: 0;
}

.growing textarea {
  field-sizing: content;
  max-height: 60dvh;
  align-content: safe center;
}

.growing textarea[data-tall] {
  min-height: 6rem;
  align-content: start;
}

.words {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.375rem;
  padding: var(--mantine-spacing-sm);
  border-radius: var(--mantine-radius-md);
  background: var(--icc-background);
}

.tile {
  min-width: 2.75rem;
  min-height: 2.75rem;
  max-width: 100%;
  padding: 0 0.625rem;
  font: inherit;
  color: inherit;
  border: 1px solid var(--icc-line);
  border-radius: var(--mantine-radius-sm);
  background: var(--icc-surface);
  text-align: center;
  align-content: center;
  overflow-wrap: anywhere;
}

.words[data-grid] {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(2.75rem, 1fr));
  gap: 0.25rem;
}

.words[data-grid] .tile {
  padding-inline: 0;
}

button.tile:enabled:hover {
  border-color: var(--icc-outline);
  cursor: pointer;
}

.tile:disabled {
  opacity: 0.4;
  cursor: not-allowed;
}

.tile[data-chosen],
button.tile:enabled:active {
  border-color: var(--icc-primary-border);
  box-shadow: inset 0 0 0 1px var(--icc-primary-border);
  background: var(--icc-primary-tint);
  color: var(--icc-primary-text);
}

.canvas {
  width: min(20rem, 100%);
  border: 1px solid var(--icc-line);
  border-radius: var(--mantine-radius-md);
  background: var(--icc-background);
  cursor: crosshair;
  touch-action: none;
}

.canvas polyline {
  fill: none;
  stroke: var(--icc-primary-text);
  stroke-width: 12;
  stroke-linecap: round;
  stroke-linejoin: round;
}
