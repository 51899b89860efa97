.report {
  background: white;
  color: var(--icc-text);
  font-size: 10pt;
  line-height: 1.5;
  print-color-adjust: exact;
}

.report[dir='rtl'] {
  font-size: 10.5pt;
  line-height: 1.75;
}

.report + .report {
  break-before: page;
}

.report :is(small, dt) {
  color: var(--icc-muted-text);
  font-size: 0.9em;
}

.cover {
  padding: 1.5em 2em;
  border: 1px solid var(--icc-primary-border);
  border-radius: var(--mantine-radius-lg);
}

.institute {
  display: flex;
  align-items: center;
  gap: 1em;
}

.institute b {
  font-size: 1.2em;
}

.name {
  margin: 0.5em 0 0;
  font: 700 2.2em / 1.5 var(--icc-font-heading);
}

.figures {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(9em, 1fr));
  gap: 0.75em;
  margin: 0.75em 0 0;
}

.figures > div {
  display: grid;
  align-content: space-between;
  padding: 0.75em 1.1em;
  border-radius: var(--mantine-radius-md);
  background: var(--icc-primary-tint);
}

.figures dd {
  margin: 0;
  color: var(--icc-primary-text);
  font-size: 1.5em;
  font-weight: 700;
}

.part {
  margin-top: 1.4em;
}

.part > header {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 0 1em;
  padding-bottom: 0.2em;
  border-bottom: 1.5px solid var(--icc-secondary-border);
  break-after: avoid;
  break-inside: avoid;
}

.part h3 {
  margin: 0;
  font-family: var(--icc-font-heading);
  font-size: 1.2em;
}

.lines {
  margin: 0;
  padding: 0;
  list-style: none;
}

/* A grid, since balancing CSS columns doubles the time to lay out a class's reports. */
@media print, (width >= 48em) {
  .lines {
    display: grid;
    grid: repeat(var(--rows), auto) / auto-flow minmax(0, 1fr);
    column-gap: 2.5em;
  }

  .lines[data-columns='3'] {
    column-gap: 1.5em;
    font-size: 0.92em;
  }
}

.lines > li {
  display: flex;
  align-items: center;
  gap: 0.75em;
  min-height: 2.2em;
  padding-block: 0.15em;
  border-bottom: 1px solid var(--icc-line);
  break-inside: avoid;
}

.subject {
  flex: 1;
  min-width: 0;
}

.counts {
  display: flex;
  flex-wrap: wrap;
  gap: 0 2.5em;
  margin: 0.4em 0 0;
}

.closing {
  break-inside: avoid;
}

.remark {
  margin: 0.6em 0 0;
  white-space: pre-wrap;
}

/* Room to write one by hand. */
.remark:empty {
  height: 4em;
}

.signatures {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 2.5em;
  margin-top: 3.25em;
  color: var(--icc-muted-text);
  font-size: 0.9em;
}

.signatures > div {
  padding-top: 0.3em;
  border-top: 1px solid var(--icc-outline);
}

@media print, (width >= 48em) {
  .report {
    --juz-in-row: 30;
  }
}
