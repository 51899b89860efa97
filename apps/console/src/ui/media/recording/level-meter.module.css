.lamp {
  flex: none;
  inline-size: 0.75rem;
  block-size: 0.75rem;
  border-radius: 50%;
  background: var(--icc-wrong-text);
}

.bars {
  display: flex;
  flex: 1;
  flex-direction: row-reverse;
  align-items: center;
  gap: 2px;
  block-size: 2.5rem;
  contain: strict;
}

.bars > span {
  flex: 0 0 3px;
  min-block-size: 3px;
  border-radius: 2px;
  background: var(--icc-primary-text);
}
