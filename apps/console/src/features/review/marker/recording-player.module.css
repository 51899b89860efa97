/* A long passage scrolls beneath it. */
.player {
  position: sticky;
  top: var(--icc-top-bar);
  z-index: 2;
  padding-block: 0.5rem;
  border-bottom: 1px solid var(--icc-line);
  background: var(--icc-surface);
}

.track {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-sm);
}

.habits {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--mantine-spacing-xs);
  margin-top: var(--mantine-spacing-xs);
}

.wave {
  position: relative;
  flex: 1;
  min-width: 0;
  min-height: 64px;
}

/* Its cursor moves at every frame, which must not lay out the page around it. */
.drawing {
  height: 64px;
  contain: strict;
}

.moment {
  position: absolute;
  inset-block: -4px;
  z-index: 5;
  width: 3px;
  border-radius: 2px;
  background: var(--icc-wrong-text);
  pointer-events: none;
}
