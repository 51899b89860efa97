@import '@fontsource/noto-kufi-arabic/400.css';
@import '@fontsource/noto-kufi-arabic/500.css';
@import '@fontsource/noto-kufi-arabic/700.css';
