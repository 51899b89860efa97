@import '@fontsource/scheherazade-new/400.css';
@import '@fontsource/scheherazade-new/500.css';
@import '@fontsource/scheherazade-new/700.css';
