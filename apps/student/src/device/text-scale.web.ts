const USUAL_SIZE = 16;

/** The browser's text-size setting, which react-native-web doesn't report. */
export const readTextScale = (): number =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_SIZE;
