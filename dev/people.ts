import { randomUUID } from 'node:crypto';
import { createClient, type App, type Client, type Tokens } from '@icc/api';
import type { Language, LessonDraft } from '@icc/domain';
import { codeIn, type Inbox } from './stand-ins/inbox';

// People who use a running server through its API, for the sample institute and for tests.

export interface Person {
  email: string;
  password: string;
  displayName: string;
  language: Language;
}

/** Holds its refresh token as a phone does. */
export function newDevice(serverUrl: string, app: App): Client {
  let token: string | null = null;
  const tokenStore = {
    read: () => Promise.resolve(token),
    write: (next: string | null) => Promise.resolve(void (token = next)),
  };
  return createClient({ serverUrl, app, tokenStore });
}

async function signedIn(client: Client, person: Person, tokens: Tokens) {
  await client.session.begin(tokens);
  return { ...client, ...person, tokens, id: tokens.account.users[0]?.id ?? '' };
}

export type SignedIn = Awaited<ReturnType<typeof signedIn>>;

export async function signUpStudent(serverUrl: string, inbox: Inbox, person: Person) {
  const client = newDevice(serverUrl, 'student');
  const askForCode = () => client.auth.requestCode({ ...person, purpose: 'signUp' });
  const code = codeIn(await inbox.mailAfter(askForCode, person.email));
  return signedIn(client, person, await client.auth.signUp({ ...person, code, delivery: 'body' }));
}

export async function addChild(parent: SignedIn, displayName: string): Promise<SignedIn> {
  const id = randomUUID();
  await parent.api.family.addChild({ userId: id, displayName, language: parent.language });
  return { ...parent, id, displayName };
}

export async function acceptInvitation(serverUrl: string, link: string, person: Person) {
  const client = newDevice(serverUrl, 'console');
  const token = new URL(link).hash.slice(1);
  return signedIn(
    client,
    person,
    await client.auth.acceptInvitation({ ...person, token, delivery: 'body' }),
  );
}

/** Saves over whatever the lesson's draft holds, and publishes it. */
export async function republish({ api }: Client, lessonId: string, draft: LessonDraft) {
  const basedOn = [(await api.courses.lessonDraft({ lessonId })).version];
  const version = randomUUID();
  await api.courses.saveLessonDraft({ lessonId, version, basedOn, draft });
  return api.courses.publishLesson({ lessonId, version });
}

export async function publishLesson(teacher: Client, courseId: string, draft: LessonDraft) {
  const { id: lessonId } = await teacher.api.courses.createLesson({ courseId, title: draft.title });
  return { lessonId, ...(await republish(teacher, lessonId, draft)) };
}
