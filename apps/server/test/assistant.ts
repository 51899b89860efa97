import { randomUUID } from 'node:crypto';
import { refusalOf } from '@icc/api';
import { scriptedDrafter } from '../../../dev/stand-ins/models';

export { exercise } from '../../../dev/stand-ins/models/questions';

/** The stand-in, except that a test may say what the next drafts will be, and read the prompts. */
export function createPuppet() {
  const prompts = [];
  let replies = [];
  const drafter = {
    provider: scriptedDrafter.provider,
    async reply(prompt, signal) {
      prompts.push(prompt);
      const next = prompt.format.name === 'brief' ? undefined : replies.shift();
      if (next === undefined) return scriptedDrafter.reply(prompt);
      if (typeof next === 'function') return next(signal);
      return next.failure ? next : { text: typeof next === 'string' ? next : JSON.stringify(next) };
    },
  };
  function willReply(...next) {
    replies = next;
    prompts.length = 0;
  }
  return { drafter, prompts, willReply };
}

export const homeworkReply = (fields = {}) => ({
  title: 'Al-Ikhlas',
  text: 'Take your time.',
  classes: [],
  day: 'friday',
  daysLater: 0,
  time: '',
  exercises: [],
  ...fields,
});

/** The last event of a stream, with the stages that led to it. */
export async function followed(request) {
  const events = [];
  for await (const event of await request) events.push(event);
  return { ...events.at(-1), stages: events.map(({ stage }) => stage) };
}

export const reasonFor = (work) =>
  work.then(
    () => undefined,
    (error) => refusalOf(error)?.data.reason ?? Promise.reject(error),
  );

export const readDraft = async ({ api }, draftId) => ({
  draftId,
  ...(await api.assistant.assistantDraft({ draftId })),
});

export async function draftFor({ teacher }, words, view = {}) {
  const { draftId, stages } = await followed(teacher.api.assistant.createDraft({ words, ...view }));
  return { stages, ...(await readDraft(teacher, draftId)) };
}

export async function editDraft({ teacher }, { draftId, version, content }, changes) {
  const versions = { version: randomUUID(), basedOn: [version] };
  await teacher.api.assistant.saveDraft({
    draftId,
    content: { ...content, ...changes },
    ...versions,
  });
  return readDraft(teacher, draftId);
}

export const approve = ({ teacher }, { draftId, version }) =>
  teacher.api.assistant.approveDraft({ draftId, version });

export const pendingOf = async ({ teacher }) => (await teacher.api.assistant.assistant({})).drafts;

/** For the access scene: an announcement that awaits approval. */
export async function assistantScene({ db }, { teacher, courseId, classId }) {
  const content = { kind: 'message', classIds: [classId], body: 'No class today', voice: null };
  const { id: draftId, version } = await db
    .insertInto('assistantDraft')
    .values({ teacherId: teacher.id, courseId, words: 'Tell them', content, omissions: '[]' })
    .returning(['id', 'version'])
    .executeTakeFirst();
  return {
    assistant: { classId },
    transcribe: { speech: Buffer.alloc(32_000).toString('base64'), language: 'en' },
    createDraft: { classId, words: 'Homework on al-Ikhlas for Friday' },
    assistantDraft: { draftId },
    saveDraft: { draftId, content, version: randomUUID(), basedOn: [version] },
    reviseDraft: { draftId, version, words: 'Shorter' },
    correctQuote: { draftId, version, written: '' },
    approveDraft: { draftId, version },
    discardDraft: { draftId, discarded: true },
  };
}
