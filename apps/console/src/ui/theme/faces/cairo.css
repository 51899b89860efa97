@import '@fontsource/cairo/400.css';
@import '@fontsource/cairo/500.css';
@import '@fontsource/cairo/700.css';
