import { createOutbox } from '@icc/outbox';
import fc from 'fast-check';
import { lessonWith, tested } from '../../../../test/lessons';
import { entries } from '../../../../test/memory-storage';
import { openStore } from '../../../device/store';
import { createKept } from '../kept';
import { testStanding } from '../standing';
import { draftKey, handIn, startSitting } from './sitting';
import { retimed, timeLeft } from './timing';

const lesson = lessonWith({ exercises: [tested('trueFalse')], triesLeft: 2 });
const SENT = [{ id: 'first', payload: { answers: [{ answer: { value: true } }] } }];

/** One run of the app, or one tab. Each use of the device first asks whether it fails. */
function openWork(fails = () => false) {
  const store = (name) =>
    Object.fromEntries(
      Object.entries(openStore(name)).map(([method, work]) => [
        method,
        (...given) => (fails() ? Promise.reject(new Error('The device failed.')) : work(...given)),
      ]),
    );
  return {
    drafts: createKept(store('drafts')),
    sittings: createKept(store('sittings')),
    outbox: createOutbox({ storage: store('outbox') }),
  };
}

async function sitAndAnswer() {
  const work = openWork();
  await startSitting(work, lesson, 'first');
  const sitting = work.sittings.get('alif');
  await work.drafts.set(draftKey(sitting, sitting.exercises[0]), { answer: { value: true } });
  return sitting;
}

async function queued() {
  const { outbox } = openWork();
  await outbox.wake();
  return outbox.items();
}

test('wherever handing in fails, the next run queues the sitting once, with its answers', () =>
  fc.assert(
    fc.asyncProperty(fc.uniqueArray(fc.nat(14), { maxLength: 3 }), async (failingUses) => {
      entries.clear();
      const sitting = await sitAndAnswer();
      let uses = 0;
      await handIn(
        openWork(() => failingUses.includes(uses++)),
        sitting,
      ).catch(() => undefined);
      await handIn(openWork(), sitting);

      expect(await queued()).toMatchObject(SENT);
      expect(await openStore('sittings').keys()).toEqual([]);
    }),
  ));

test('the clock and two taps at once queue one sitting, and leave nothing else behind', async () => {
  const sitting = await sitAndAnswer();
  const work = openWork();
  await Promise.all([handIn(work, sitting), handIn(work, sitting), handIn(work, sitting)]);

  expect(await queued()).toMatchObject(SENT);
  expect([...entries.keys()]).toEqual(['outbox/first']);
});

test('a second tab joins the open sitting, rather than start another', async () => {
  await sitAndAnswer();
  const tab = openWork();
  await startSitting(tab, lesson, 'second');
  expect(tab.sittings.get('alif').id).toBe('first');
});

test('a test that the device cannot keep is not started', async () => {
  const work = openWork(() => true);
  await expect(startSitting(work, lesson, 'first')).rejects.toThrow();
  expect(work.sittings.get('alif')).toBeUndefined();
});

test('a queued sitting uses one try, even when the server has counted it too', async () => {
  await handIn(openWork(), await sitAndAnswer());
  const counted = { ...lesson, triesLeft: 1, submission: { id: 'first' } };

  expect(testStanding(lesson, await queued()).triesLeft).toBe(1);
  expect(testStanding(counted, await queued()).triesLeft).toBe(1);
});

test('the time left stays between none and all of it, whatever the clock says', () => {
  const sitting = { startedAt: 1_000_000, minutes: 1 };
  expect([0, 1_015_000, 9_000_000].map((now) => timeLeft(sitting, now))).toEqual([
    60_000, 45_000, 0,
  ]);
});

test("the server's clock takes only the time that was hidden during the sitting", () => {
  const begunOffline = { startedAt: 1_000_000, minutes: 10 };
  const heard = retimed(begunOffline, 86_400_000);
  expect(heard.startedAt).toBe(1_000_000);
  expect(
    [-60_000, 6_000, 60_000].map((more) => retimed(heard, heard.lag + more)?.startedAt),
  ).toEqual([undefined, undefined, 940_000]);
});

test('a test that ran out with the app closed is dated at its deadline', async () => {
  const sitting = { ...(await sitAndAnswer()), startedAt: Date.now() - 86_400_000, minutes: 10 };
  await handIn(openWork(), sitting);
  expect((await queued())[0].createdAt).toBeCloseTo(sitting.startedAt + 600_000, -4);
});
