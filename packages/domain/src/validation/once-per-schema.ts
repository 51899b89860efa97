/** Reading a yup schema costs more than applying it, so each is read into a function once. */
export function oncePerSchema<Result>(read: (schema: unknown) => Result) {
  const results = new WeakMap<object, Result>();
  return (schema: object): Result => {
    const known = results.get(schema);
    if (known) return known;
    const result = read(schema);
    results.set(schema, result);
    return result;
  };
}
