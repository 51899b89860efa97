import type { Omission } from '@icc/api';
import { isRecord, keepDeclared, parse, text, type Validator } from '@icc/domain';

const EXCERPT_CHARACTERS = 80;
const MOST_FAULTS = 20;

export interface Fault extends Omission {
  /** What the model is told. */
  advice: string;
}

/** One part of a reply can't be used. The message is for the model. */
export class Unusable extends Error {
  excerpt?: string;

  constructor(advice: string, excerpt?: string) {
    super(advice);
    this.excerpt = excerpt;
  }
}

export function valid<T>(schema: Validator<T>, value: unknown): T {
  const parsed = parse(schema, value);
  if (parsed.ok) return parsed.value;
  const { path, rule, limit } = parsed.violation;
  throw new Unusable(`${path || 'it'} breaks the rule "${rule}"${limit ? ` of ${limit}` : ''}`);
}

export function numbered<T>(list: T[], number: number | null, noun: string): T {
  const item = list[(number ?? 0) - 1];
  if (item === undefined) throw new Unusable(`there is no ${noun} number ${number}`);
  return item;
}

function excerptOf(value: unknown) {
  const said = isRecord(value) ? [value.quran, value.prompt, value.text] : [];
  return said.filter((field) => typeof field === 'string' && field).join(' ');
}

/** Reads a reply part by part, so that one bad part costs only itself. */
export function createSalvage(reply: Record<string, unknown>) {
  const faults: Fault[] = [];

  function complain(part: Fault['part'], advice: string, said = '') {
    const excerpt = keepDeclared(text(EXCERPT_CHARACTERS), said.slice(0, EXCERPT_CHARACTERS));
    if (faults.length < MOST_FAULTS) faults.push({ part, advice, excerpt });
  }

  async function attempt<R>(part: Fault['part'], path: string, make: () => R, said?: string) {
    try {
      return await make();
    } catch (error) {
      if (!(error instanceof Unusable)) throw error;
      complain(part, `${path}: ${error.message}.`, error.excerpt ?? said);
      return undefined;
    }
  }

  return {
    faults,
    complain,

    /** Reads some of the reply's own fields. */
    take: <T, R>(part: Fault['part'], fields: Validator<T>, make: (fields: T) => R) =>
      attempt(part, part, () => make(valid(fields, reply))),

    /** Reads each item of a list. Undefined if there is no such list. */
    async each<T, R>(
      part: Fault['part'],
      name: string,
      schema: Validator<T>,
      make: (item: T) => R,
    ) {
      const items = reply[name];
      if (!Array.isArray(items)) return void complain(part, `${name}: it must be a list.`);
      const made: Awaited<R>[] = [];
      for (const [index, item] of items.entries()) {
        const read = () => make(valid(schema, item));
        const value = await attempt(part, `${name}[${index}]`, read, excerptOf(item));
        if (value !== undefined) made.push(value);
      }
      return made;
    },
  };
}

export type Salvage = ReturnType<typeof createSalvage>;
