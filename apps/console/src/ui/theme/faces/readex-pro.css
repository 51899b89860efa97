@import '@fontsource/readex-pro/400.css';
@import '@fontsource/readex-pro/500.css';
@import '@fontsource/readex-pro/700.css';
