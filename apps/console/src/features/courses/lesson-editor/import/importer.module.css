/* Each line takes the direction of its own first letter. */
.text {
  max-height: 14rem;
  unicode-bidi: plaintext;
  text-align: start;
  line-height: 1.8;
}

.rows {
  margin: 0;
  padding: 0;
  list-style: none;
  border: 1px solid var(--icc-line);
  border-radius: var(--mantine-radius-md);
  overflow-wrap: anywhere;

  & > li {
    padding: 8px 16px;
  }

  & > li + li {
    border-top: 1px solid var(--icc-line);
  }
}

.remark {
  display: flex;
  align-items: center;
  gap: 8px;

  & svg {
    flex: none;
  }
}

.actions {
  position: sticky;
  bottom: 0;
  margin-inline: -2px;
  padding: 0.75rem 2px;
  background: var(--icc-surface);
}
