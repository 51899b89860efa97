:root {
  --icc-text-scale: 1;
  --icc-leading: 1.5;
  --icc-title-leading: 1.3;
  --icc-control: 2.5rem;
  --icc-gutter: clamp(16px, 3vw, 2.5rem);
  /* What a sticky element must clear. Only a narrow, tall screen keeps a bar at the top. */
  --icc-top-bar: 0rem;
}

:root[dir='rtl'] {
  --icc-text-scale: 1.125;
  --icc-leading: 1.8;
  --icc-title-leading: 1.6;
}

@media (width < 62em) and (height >= 30em) {
  :root {
    --icc-top-bar: 3.5rem;
  }
}

@media (width < 36em) {
  body {
    --mantine-h1-font-size: calc(min(1.5rem, 11vw) * var(--icc-text-scale));
  }
}

body {
  background: var(--icc-background);
  font-synthesis: none;
  overflow-wrap: break-word;
}

/* Mantine measures text in this unseen field, which keeps its width after a phone is turned. */
body > textarea {
  max-width: 100%;
}

.lucide {
  flex: none;
  height: auto;
}

/* Lucide sizes in pixels. These follow the browser's text size. */
.lucide[width='14'] {
  width: 0.875rem;
}

.lucide[width='16'] {
  width: 1rem;
}

.lucide[width='18'] {
  width: 1.125rem;
}

.lucide[width='20'] {
  width: 1.25rem;
}

.lucide[width='32'] {
  width: 2rem;
}

/* Icons that point along the line of text. */
[dir='rtl']
  :is(
    .lucide-arrow-left,
    .lucide-arrow-right,
    .lucide-chevron-left,
    .lucide-chevron-right,
    .lucide-log-out,
    .lucide-redo-2,
    .lucide-send,
    .lucide-undo-2
  ) {
  scale: -1 1;
}

.mantine-Button-root {
  --button-height-sm: var(--icc-control);
  align-content: center;
  max-width: 100%;
  height: auto;
  min-height: var(--button-height);
  padding-block: 0.125rem;
}

/* A long label wraps, and is never cut short. */
.mantine-Badge-label,
.mantine-Button-label,
.mantine-SegmentedControl-label {
  overflow: visible;
  white-space: normal;
}

.mantine-Button-label {
  line-height: 1.25;
}

.mantine-SegmentedControl-root {
  flex-wrap: wrap;
  box-shadow: inset 0 0 0 1px var(--icc-sunken);
}

.mantine-SegmentedControl-control {
  flex: 1 1 auto;
}

.mantine-Menu-dropdown {
  max-width: calc(100vw - 1rem);
  max-height: min(26rem, 60dvh);
  overflow-y: auto;
}

.mantine-Textarea-input {
  padding-block: max(0.25rem, (var(--icc-control) - 1lh) / 2 - 1px);
}

.mantine-Input-wrapper {
  --input-height-sm: var(--icc-control);
}

.mantine-Input-wrapper[data-variant='default']:not([data-error]) {
  --input-bd: var(--icc-outline);
  --input-bg: var(--icc-surface);
}

.mantine-Input-input[data-variant='default']:focus {
  outline: 1px solid var(--input-bd);
}

:is(.mantine-Checkbox-input, .mantine-Radio-radio):not(:checked) {
  border-color: var(--icc-outline);
}

.mantine-Fieldset-root {
  min-width: 0;
  padding-inline: min(1.5rem, 3vw);
}

.mantine-Fieldset-legend {
  font-weight: 700;
}

.mantine-MultiSelect-input,
.mantine-TagsInput-input {
  align-content: safe center;
}

.mantine-NativeSelect-input {
  text-overflow: ellipsis;
}

.mantine-InputWrapper-label {
  margin-block-end: 0.25rem;
}

.mantine-InputWrapper-description,
.mantine-InputWrapper-error {
  font-size: var(--mantine-font-size-xs);
  line-height: var(--icc-leading);
}

.mantine-Badge-root {
  flex: none;
  max-width: 100%;
  height: auto;
  font-size: var(--mantine-font-size-xs);
  font-weight: 500;
  line-height: 1.75;
  letter-spacing: 0;
  text-transform: none;
}

.mantine-Drawer-header {
  flex: none;
}

.mantine-Modal-title,
.mantine-Drawer-title {
  font: 700 1.25rem / var(--icc-title-leading) var(--icc-font-heading);
}

@media (height < 30em) {
  .mantine-Modal-header,
  .mantine-Drawer-header {
    position: static;
  }
}

.mantine-Tabs-tab {
  min-height: var(--icc-control);
  font-weight: 500;
}

.mantine-Tabs-tab:not([data-active]) {
  color: var(--icc-muted-text);
}

@media (pointer: coarse) {
  :root {
    --icc-control: 3rem;
  }

  .mantine-ActionIcon-root {
    --ai-size-lg: 2.75rem;
  }

  .mantine-Menu-item {
    min-height: 2.75rem;
  }

  /* Safari on a phone zooms in on any field with smaller text. */
  .mantine-Input-wrapper {
    --mantine-font-size-sm: 1rem;
  }
}
