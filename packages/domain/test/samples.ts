import type { Kind } from '../src';
import { choosing } from './samples/choosing';
import { placing } from './samples/placing';
import { reciting } from './samples/reciting';
import type { Samples } from './samples/sample';
import { writing } from './samples/writing';

export { AL_IKHLAS, SOUND, type Sample } from './samples/sample';

/** A draft of each kind, with answers to it. Publishing renames the ids that these answers use. */
export const samples: Samples<Kind> = { ...choosing, ...placing, ...writing, ...reciting };
