import { array, boolean, lazy, number, object, string } from 'yup';
import type { AnyObjectSchema, ISchema, Lazy, ObjectShape } from 'yup';

// yup's own uuid() refuses version 7.
export const uuid = () =>
  string()
    .required()
    .matches(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);

export const itemId = () => string().required().max(40);

/** May be empty, as it often is in a draft. */
export const text = (limit: number) => string().defined().max(limit);

export const filledText = (limit: number) =>
  text(limit).test('filled', (value = '') => value.trim() !== '');

export const integer = (min: number, max: number) =>
  number().required().integer().min(min).max(max);

export const flag = () => boolean().required();

export const oneOf = <const T extends string>(values: readonly T[]) =>
  string<T>().required().oneOf(values);

export const list = <T>(item: ISchema<T>, limit: number) => array(item).required().max(limit);

export const record = <Shape extends ObjectShape>(shape: Shape) => object(shape).required();

export type Variants<T> = Lazy<T> & { variants: AnyObjectSchema[] };

/** A union of records that are told apart by `kind`. */
export function variants<T extends { kind: string }>(
  byKind: Record<string, AnyObjectSchema>,
): Variants<T> {
  const schemas = new Map<unknown, AnyObjectSchema>(Object.entries(byKind));
  const unknownKind: AnyObjectSchema = record({ kind: oneOf(Object.keys(byKind)) });
  const union = lazy(
    (value?: { kind?: unknown } | null): ISchema<T> => schemas.get(value?.kind) ?? unknownKind,
  );
  return Object.assign(union, { variants: [...schemas.values()] });
}
