@import '@fontsource/noto-naskh-arabic/400.css';
@import '@fontsource/noto-naskh-arabic/500.css';
@import '@fontsource/noto-naskh-arabic/700.css';
