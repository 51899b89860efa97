/* A pause sign sits on a space, so one face must cover both. Those below split them by range. */
@import '@fontsource/noto-naskh-arabic/arabic-400.css';
@import '@fontsource/noto-naskh-arabic/arabic-500.css';
@import '@fontsource/noto-naskh-arabic/arabic-700.css';

@import '@fontsource/noto-naskh-arabic/400.css';
@import '@fontsource/noto-naskh-arabic/500.css';
@import '@fontsource/noto-naskh-arabic/700.css';
