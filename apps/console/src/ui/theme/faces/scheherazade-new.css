/* A pause sign sits on a space, so one face must cover both. Those below split them by range. */
@import '@fontsource/scheherazade-new/arabic-400.css';

@import '@fontsource/scheherazade-new/400.css';
@import '@fontsource/scheherazade-new/500.css';
@import '@fontsource/scheherazade-new/700.css';
