.arabic {
  font: 1.5rem / var(--icc-arabic-leading) var(--icc-font-arabic);
}

.quran {
  font: 1.75rem / 2.3 var(--icc-font-quran);
}

.letter {
  font: 2rem / 1.9 var(--icc-font-letter);
}

/* A field of fixed height would cut off the vowel signs. */
input:is(.arabic, .quran, .letter) {
  height: auto;
}
