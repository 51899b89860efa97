.frame {
  border: 1px solid var(--icc-outline);
  border-radius: var(--mantine-radius-md);
}

.frame:focus-within {
  border-color: var(--icc-primary-border);
}

.tools {
  display: flex;
  gap: 2px;
  padding: 0.25rem;
  border-bottom: 1px solid var(--icc-line);
}

.text {
  min-height: 7rem;
  padding: 0.25rem var(--mantine-spacing-sm);
  outline: 0;
}

.text :is(p, ul, ol, h1, h2, h3, h4, h5, h6) {
  margin-block: 0.5rem;
  unicode-bidi: plaintext;
}

.text :is(h1, h2, h3, h4, h5, h6) {
  font: 700 var(--mantine-h3-font-size) / var(--icc-title-leading) var(--icc-font-heading);
}

.text :is(ul, ol) {
  padding-inline-start: 1.5rem;
}

.text li p {
  margin-block: 0.125rem;
}
