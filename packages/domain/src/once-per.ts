/** Remembers a result for as long as the object that it was worked out from lives. */
export function oncePer<Source extends object, Result>(workOut: (source: Source) => Result) {
  const results = new WeakMap<Source, Result>();
  return (source: Source): Result => {
    const known = results.get(source);
    if (known !== undefined) return known;
    const result = workOut(source);
    results.set(source, result);
    return result;
  };
}
