import { filledText, LIMITS, localise, text as textSchema } from '@icc/domain';
import type { Block, Exercise, Localised } from '@icc/domain';
import { wallTimeOf } from '@icc/domain/wall-time';
import type { Setting } from '../prompting/teaching';
import { readBlock } from './blocks';
import { readExercise } from './exercises';
import { withQuotations } from './references';
import { blockReply, classNumber, exerciseReply, timed, titled, worded } from './replies';
import { numbered, Unusable, valid, type Salvage } from './salvage';
import { resolveTime } from './time';

/** Lets each item into a list once, and none past its limit. */
function admitting(limit: number) {
  const ids = new Set<string>();
  return <Item extends { id: string }>(items: Item[]) => {
    if (ids.size + items.length > limit) throw new Unusable(`there may be only ${limit}`);
    return items.filter(({ id }) => !ids.has(id) && ids.add(id));
  };
}

type Taught = Setting['classes'][number];

/** Each reads one part of a reply, and gives back what was there before if it can't be used. */
export function partsOf(salvage: Salvage, { course, classes, now, timeZone }: Setting) {
  const { language } = course;
  const admitExercises = admitting(LIMITS.exercisesPerLesson);

  const title = (schema = filledText(LIMITS.title)) =>
    salvage.take('title', titled, async (reply) =>
      valid(schema, await withQuotations(reply.title)),
    );

  const text = (limit: number) =>
    salvage.take('text', worded, async (reply) =>
      valid(textSchema(limit), await withQuotations(reply.text)),
    );

  /** Versions in other languages are the teacher's own, and stay. */
  const versions = (before: Localised, written?: string): Localised =>
    written === undefined || written === localise(before, { language, courseLanguage: language })
      ? before
      : { ...before, [language]: written };

  const time = async (before: string) =>
    (await salvage.take('time', timed, (reply) =>
      resolveTime(reply, wallTimeOf(now, timeZone), before),
    )) ?? before;

  async function classIds(
    before: string[],
    objection?: (taught: Taught, held: Set<string>) => string | false,
  ) {
    const held = new Set<string>();
    await salvage.each('classes', 'classes', classNumber, (number) => {
      const taught = numbered(classes, number, 'class');
      const advice = !held.has(taught.id) && objection?.(taught, held);
      if (advice) throw new Unusable(advice, taught.name);
      held.add(taught.id);
    });
    return held.size > 0 ? [...held] : before;
  }

  async function exercises(name: 'exercises' | 'practice' | 'test', before: Exercise[]) {
    const isTest = name === 'test';
    const read = await salvage.each('exercise', name, exerciseReply, async (reply) =>
      admitExercises(await readExercise(reply, before, language)),
    );
    return read
      ? read.flat().map((exercise) => ({ ...exercise, isTest }))
      : admitExercises(before.filter((exercise) => exercise.isTest === isTest));
  }

  async function blocks(before: Block[]) {
    const admit = admitting(LIMITS.blocksPerLesson);
    const read = await salvage.each('block', 'blocks', blockReply, async (reply) =>
      admit([await readBlock(reply, before, language)]),
    );
    return read?.flat() ?? before;
  }

  return { title, text, versions, time, classIds, exercises, blocks };
}
