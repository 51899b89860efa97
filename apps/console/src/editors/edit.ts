/**
 * A change is a function of the value as it is by then. An upload may end long after the render
 * that began it, and must not bring back what that render saw.
 */
export type Edit<T> = (update: (current: T) => T) => void;

// Without NoInfer, TypeScript fails to infer through nested calls that return functions.
export const within =
  <T, Field extends keyof T>(edit: Edit<T>, field: Field): NoInfer<Edit<T[Field]>> =>
  (update) =>
    edit((current) => ({ ...current, [field]: update(current[field]) }));

export const setter =
  <T, Field extends keyof T>(edit: Edit<T>, field: Field) =>
  (value: T[Field]) =>
    within(edit, field)(() => value);

/** A file field gives null for a file that was removed, which content simply leaves out. */
export const fileSetter =
  <T, Field extends keyof T>(edit: Edit<T>, field: Field) =>
  (file: T[Field] | null) =>
    edit((current) => ({ ...current, [field]: file ?? undefined }));

export const withinItem =
  <T extends { id: string }>(edit: Edit<T[]>, id: string): NoInfer<Edit<T>> =>
  (update) =>
    edit((items) => items.map((item) => (item.id === id ? update(item) : item)));

export const without = <T extends { id: string }>(items: T[], id: string | undefined): T[] =>
  items.filter((item) => item.id !== id);

export const toggled = <T>(values: T[], value: T): T[] =>
  values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
