.whose {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: var(--mantine-spacing-sm);
}

.about {
  flex: 1 1 10rem;
  min-width: 0;
}

.name {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: 0.5rem;
}
