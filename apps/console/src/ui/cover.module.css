:where(.cover) {
  position: relative;
  isolation: isolate;
  background: var(--icc-primary-fill);
  color: var(--icc-primary-on-fill);
}

.cover :focus-visible {
  outline-color: var(--icc-primary-on-fill);
}

.lattice {
  position: absolute;
  inset: 0;
  z-index: -1;
  width: 100%;
  height: 100%;
  border-radius: inherit;
  opacity: 0.16;
  mask-image: linear-gradient(var(--towards), black, transparent 72%);
}

.lattice[data-side='end'] {
  --towards: to left;
}

.lattice[data-side='end']:dir(rtl) {
  --towards: to right;
}

.lattice[data-side='top'] {
  --towards: to bottom;
}

.lattice[data-side='bottom'] {
  --towards: to top;
}
