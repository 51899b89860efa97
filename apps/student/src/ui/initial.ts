/** The first letter of a name, past the Arabic article that so many names begin with. */
export const initialOf = (name: string): string =>
  /[\p{L}\p{N}]/u.exec(name.trim().replace(/^ال(?=\S{3})/, ''))?.[0].toUpperCase() ?? '';
