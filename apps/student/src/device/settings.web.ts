/** No page may open its browser's settings, so screens give the steps instead. */
export const openSettings = null;
