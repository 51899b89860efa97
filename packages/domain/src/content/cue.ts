import type { InferType } from 'yup';
import { LIMITS } from '../limits';
import { newItemId } from '../random';
import { itemId, record } from '../validation/fields';
import { hasText, localisedText, type Localised } from './localised';
import { audioSchema, imageSchema } from './media';

const cueFields = {
  text: localisedText(LIMITS.prompt),
  image: imageSchema.optional(),
  audio: audioSchema.optional(),
};

/** A prompt or a choice: any of text, a picture and a sound, for children who can't read yet. */
export const cueSchema = record(cueFields);
export type Cue = InferType<typeof cueSchema>;

/** A cue that an answer can name. */
export const itemSchema = record({ id: itemId(), ...cueFields });
export type Item = InferType<typeof itemSchema>;

export const newItem = (text: Localised = {}): Item => ({ id: newItemId(), text });

export const isEmptyCue = ({ text, image, audio }: Cue): boolean =>
  !hasText(text) && !image && !audio;
