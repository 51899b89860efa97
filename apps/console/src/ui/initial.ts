/** The first letter of a name, past any quotation mark and the Arabic article. */
export const initialOf = (name: string): string =>
  /[\p{L}\p{N}]/u.exec(name.replace(/^\s*ال(?=\p{L})/u, ''))?.[0].toLocaleUpperCase() ?? '';
