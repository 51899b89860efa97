const MOST_TEXTS = 5_000;
const LONGEST_TEXT = 200;

/** A class is marked against the same few texts over and over. Callers must not change a result. */
export function remembering<Result>(read: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    const known = results.get(text);
    if (known !== undefined) return known;

    const result = read(text);
    if (results.size >= MOST_TEXTS) results.clear();
    if (text.length <= LONGEST_TEXT) results.set(text, result);
    return result;
  };
}
