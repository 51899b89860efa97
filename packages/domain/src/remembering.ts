const MOST_TEXTS = 5_000;
const MOST_CHARACTERS = 400_000;

/** A class is marked against the same few texts over and over. Callers must not change a result. */
export function remembering<Result>(read: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();
  let characters = 0;
  return (text) => {
    const known = results.get(text);
    if (known !== undefined) return known;

    const result = read(text);
    if (results.size >= MOST_TEXTS || characters >= MOST_CHARACTERS) {
      results.clear();
      characters = 0;
    }
    results.set(text, result);
    characters += text.length;
    return result;
  };
}
