import { SPEECH_RATE, type AssistantStage } from '@icc/api';
import { LIMITS } from '@icc/domain';
import { ORPCError } from '@orpc/server';
import type { Teacher } from '../../platform/caller';
import type { RateLimit } from '../../platform/rate-limits';
import { ensureRoom, forTeacher, found, type RequestContext } from '../../platform/routes';
import { ensureCurrent } from '../../platform/versions';
import { pendingDraft, pendingDrafts, saveVersion } from './drafts';
import { failed } from './failed';
import { inViewOf } from './in-view';
import { compose } from './prompting/compose';

const routes = forTeacher.assistant;

const DRAFTING: RateLimit = { name: 'drafting', times: 30, minutes: 60 };
const TRANSCRIBING: RateLimit = { name: 'transcribing', times: 60, minutes: 60 };

type Context = RequestContext & { teacher: Teacher };

/** Refuses what it can before the stream of stages begins. */
async function withModel<Model, Event extends { stage: AssistantStage }>(
  { rateLimits, teacher, reply, log }: Context,
  { model, limit }: { model: Model | undefined; limit: RateLimit },
  work: (model: Model) => AsyncGenerator<Event, void>,
) {
  if (!model) throw failed('notSetUp');
  await rateLimits.count(limit, teacher.id);
  // nginx would hold the stages back until the end.
  reply.header('x-accel-buffering', 'no');

  return (async function* () {
    try {
      yield* work(model);
    } catch (err) {
      const wasCancelled = reply.raw.destroyed;
      if (!(err instanceof ORPCError) && !wasCancelled) log.error({ err }, 'The assistant failed');
      throw err;
    }
  })();
}

export const transcribe = routes.transcribe.handler(({ context, input, signal }) =>
  withModel(context, { model: context.transcriber, limit: TRANSCRIBING }, async function* (model) {
    const samples = Buffer.from(input.speech, 'base64');
    // Under half a second is a slip of the finger, which OpenAI would answer as a bad request.
    if (samples.length < SPEECH_RATE) throw failed('nothingHeard');
    yield { stage: 'listening' };
    const speech = { samples, sampleRate: SPEECH_RATE, language: input.language };
    const heard = await model.transcribe(speech, signal);
    if ('failure' in heard) throw failed(heard.failure);

    // whisper.cpp breaks lines, and names noises in brackets, as in [BLANK_AUDIO].
    const transcript = heard.text
      .replace(/\[[^[\]]*\]/g, '')
      .replace(/\s+/g, ' ')
      .trim();
    if (!transcript) throw failed('nothingHeard');
    yield { stage: 'done', transcript };
  }),
);

export const createDraft = routes.createDraft.handler(async ({ context, input, signal }) => {
  const { db, teacher } = context;
  const { words, ...view } = input;
  const hasView = Object.keys(view).length > 0;
  const inView = hasView ? found(await inViewOf(db, teacher, view)) : {};
  await ensureRoom(db, pendingDrafts(db, teacher), LIMITS.pendingDrafts);

  return withModel(context, { model: context.drafter, limit: DRAFTING }, async function* (drafter) {
    const { omissions, ...drafted } = yield* compose({
      db,
      teacher,
      drafter,
      signal,
      words,
      inView,
    });
    const { id } = await db
      .insertInto('assistantDraft')
      .values({ ...drafted, teacherId: teacher.id, words, omissions: JSON.stringify(omissions) })
      .returning('id')
      .executeTakeFirstOrThrow();
    yield { stage: 'done', draftId: id };
  });
});

export const reviseDraft = routes.reviseDraft.handler(async ({ context, input, signal }) => {
  const { db, teacher } = context;
  const { draftId, version, words } = input;
  const stored = await pendingDraft(db, teacher, draftId)
    .select(['courseId', 'words', 'content', 'assistantDraft.version'])
    .executeTakeFirst();
  const earlier = ensureCurrent(stored, { version });

  return withModel(context, { model: context.drafter, limit: DRAFTING }, async function* (drafter) {
    const inView = { courseId: earlier.courseId };
    const revised = yield* compose({ db, teacher, drafter, signal, words, inView, earlier });
    await saveVersion(db, teacher, { ...revised, draftId, basedOn: [version] });
    yield { stage: 'done' };
  });
});
