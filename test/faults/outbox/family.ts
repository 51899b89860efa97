import { createClient } from '@icc/api';
import { decodeJwt, SignJWT } from 'jose';
import { vi } from 'vitest';
import { createKept } from '../../../apps/student/src/features/work/kept';
import { handIn } from '../../../apps/student/src/features/work/sitting/sitting';
import { openStudent } from '../../../apps/student/src/offline/open-student';
import { newNetwork } from './network';
import { newPhone, newRun, tokenStore } from './phone';
import { newTeacher } from './teacher';

const ignore = () => undefined;

/** Starts the app cold, on whatever the phone's disk holds. */
async function launch(phone, serverUrl, childIds) {
  const client = createClient({
    serverUrl,
    app: 'student',
    tokenStore,
    onAccount: (account) => (phone.needlessSignOuts += Number(!account && !phone.isSessionOver)),
  });
  const children = childIds.map((id) => {
    const student = openStudent(client, id);
    const [drafts, sittings] = ['drafts', 'sittings'].map(student.store).map(createKept);
    return { ...student, drafts, sittings };
  });

  phone.app = Object.assign(newRun(phone), { client, children });
  await phone.app.attempt(async () => {
    for (const child of children) {
      await Promise.all([child.outbox.start(), child.sittings.load()]);
      const sittings = Object.values(child.sittings.state.getState().values);
      for (const sitting of sittings.filter(({ isClosed }) => isClosed))
        await handIn(child, sitting);
    }
  });
}

/** Three children who share an account and two phones, with the course downloaded on both. */
export async function newFamily(world, seed) {
  const room = await world.newClassroom();
  const { student: parent, classId, code } = room;
  const children = [
    parent,
    await world.newSibling(parent, { code }),
    await world.newSibling(parent, { code }),
  ];
  const childIds = children.map(({ id }) => id);
  const teacher = await newTeacher(room, children, world.db);
  const expiredToken = await new SignJWT({ ...decodeJwt(parent.tokens.accessToken), exp: 1 })
    .setProtectedHeader({ alg: 'HS256' })
    .sign(world.services.secrets.accessKey);

  const phones = [seed, -seed].map((phoneSeed) => ({
    ...newPhone(),
    network: newNetwork(phoneSeed, expiredToken),
    activeChild: 0,
    needlessSignOuts: 0,
  }));

  async function signIn(phone) {
    const { client, children } = phone.app;
    const { email, password } = parent;
    await client.session.begin(
      await client.auth.signIn({ email, password, ...client.session.device }),
    );
    phone.isSessionOver = false;
    await Promise.all(children.map(({ outbox }) => outbox.start()));
  }

  /** Opens the app if it was killed, and tries to sign in if it asks. */
  async function pickUp(phone) {
    if (!phone.app || phone.app.isDead) await launch(phone, world.url, childIds);
    if (!phone.refreshToken) await phone.app.attempt(() => signIn(phone).catch(ignore));
  }

  const wake = ({ app }) =>
    app.attempt(() => Promise.all(app.children.map(({ outbox }) => outbox.wake())));

  async function expectAllSent(phone) {
    await pickUp(phone);
    await wake(phone);
    const unsent = phone.app.children.flatMap(({ outbox }) => outbox.items());
    if (phone.app.isDead || unsent.length > 0) throw new Error(JSON.stringify(unsent));
  }

  for (const phone of phones) {
    await pickUp(phone);
    await phone.app.attempt(async () => {
      for (const { cache, reads } of phone.app.children) {
        for (const { lessonId, homeworkId } of teacher.weeks) {
          await cache.hold(reads.lesson(classId, lessonId));
          await cache.hold(reads.homework(classId, homeworkId));
        }
      }
    });
    phone.network.kind = 'poor';
  }

  return {
    classId,
    childIds,
    teacher,
    phones,
    /** What the children did, by the id that it should arrive under. */
    model: new Map(),
    pickUp,
    wake,

    async endSessions() {
      for (const phone of phones) phone.isSessionOver = true;
      await world.db
        .deleteFrom('session')
        .where('accountId', '=', parent.tokens.account.id)
        .execute();
    },

    async reconnect() {
      for (const { network } of phones) network.kind = 'good';
      await vi.waitFor(async () => {
        // Weeks pass here in seconds, so the limit of questions in ten minutes has to be let lapse.
        await world.db.deleteFrom('rateLimit').execute();
        for (const phone of phones) await expectAllSent(phone);
      }, 120_000);
    },
  };
}
