/* Paper is white in the dark too. This shape fits inside both A4 and Letter. */
.sheet {
  display: grid;
  gap: 2.5%;
  aspect-ratio: 190 / 248;
  background: white;
  color: black;
  print-color-adjust: exact;
}

/* Everything on a card is measured against its width, so the poster and the slips are one design. */
.card {
  display: flex;
  flex-direction: column;
  container-type: size;
  overflow: clip;
  border: 1px solid var(--icc-primary-fill);
  border-radius: var(--mantine-radius-lg);
}

.cover {
  display: grid;
  gap: 3cqw;
  padding: 5cqw 6cqw;
  font-size: 3.8cqw;
}

.institute {
  display: flex;
  align-items: center;
  gap: 2.5cqw;
  font-weight: 700;
}

/* The logo sets its own size, inline. */
.institute > :first-child {
  width: auto !important;
  max-width: 30cqw !important;
  height: 11cqw !important;
  font-size: 4cqw !important;
}

.name {
  font: 700 7cqw / 1.45 var(--icc-font-heading);
}

.body {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  min-height: 0;
  padding: 4.5cqw 6cqw;
  font-size: 3.4cqw;
  text-align: center;
  text-wrap: balance;
}

.scan {
  font-size: 4.8cqw;
}

.qr {
  flex: 1 1 0;
  width: 100%;
  min-height: 0;
}

.code {
  margin-bottom: 1cqw;
  font-size: 10cqw;
  line-height: 1.4;
  letter-spacing: 0.08em;
}
