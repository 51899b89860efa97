/* A pause sign sits on a space, so one face must cover both. Those below split them by range. */
@import '@fontsource/amiri/arabic-400.css';

@import '@fontsource/amiri/400.css';
@import '@fontsource/amiri/700.css';
