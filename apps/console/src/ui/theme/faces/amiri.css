@import '@fontsource/amiri/400.css';
@import '@fontsource/amiri/700.css';
