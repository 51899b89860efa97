import { FONTS, LETTER_FONT, type FontId } from '@icc/theme';

/** The second face has the Urdu letters and Quranic signs that some of the others lack. */
export const fontFamily = (id: FontId) =>
  `'${FONTS[id].family}', '${FONTS[LETTER_FONT].family}', system-ui, sans-serif`;

/** Declares the faces. The browser fetches a file only once some text is drawn in it. */
export function loadFonts(ids: readonly FontId[]) {
  void Promise.allSettled(ids.map((id) => import(`./faces/${id}.css`)));
}
