/* Laid out though unseen, so that its fonts and pictures are there before the printer asks. */
@media screen {
  .paper {
    height: 0;
    overflow: hidden;
    visibility: hidden;
  }
}

@page paper {
  size: portrait;
  margin: 10mm;
}

@media print {
  .paper {
    page: paper;
  }

  :root:has(.paper),
  body:has(> .paper) {
    background: white;
    color-scheme: light;
  }

  body:has(> .paper) > :not(.paper) {
    display: none;
  }
}
