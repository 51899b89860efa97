@import '@fontsource/tajawal/400.css';
@import '@fontsource/tajawal/500.css';
@import '@fontsource/tajawal/700.css';
