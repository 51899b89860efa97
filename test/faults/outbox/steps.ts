import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { count } from './phone';
import { WEIGHTS } from './weights';
import { WORK } from './work';

const DAY_MS = 86_400_000;

const byChild = (work) => async (scene) => {
  const { phone, number } = scene;
  phone.isFull = number % 19 === 0;
  await phone.app
    .attempt(() => work(scene))
    .catch((error) => {
      if (!phone.isFull) throw error;
    });
  phone.isFull = false;
};

/** Each step, after how often it is taken. */
export const STEPS = {
  ...Object.fromEntries(
    Object.entries(WEIGHTS).map(([type, weight]) => [type, [weight, byChild(WORK[type])]]),
  ),

  switchChild: [8, ({ phone, number }) => (phone.activeChild = number % 3)],
  killApp: [
    6,
    ({ phone, number }) => (phone.app.usesLeft = Math.min(phone.app.usesLeft, number % 60)),
  ],
  republish: [3, ({ family, week }) => family.teacher.republish(week)],
  handBack: [7, ({ family, child }) => family.teacher.handBack(child.id)],
  archive: [1, ({ family }) => family.teacher.archive()],
  endSessions: [1, ({ family }) => family.endSessions()],

  changeNetwork: [
    10,
    ({ family, phone, number }) => {
      phone.network.kind = ['good', 'poor', 'poor', 'poor', 'none', 'hotel'][number % 6];
      return family.wake(phone);
    },
  ],

  setClock: [
    2,
    ({ family, phone, number }) => {
      phone.clockError = ((number % 800) - 400) * DAY_MS;
      // How long something has waited can't be known across a change of the clock.
      for (const key of phone.entries.keys()) {
        const waiting = family.model.get(key.split('/outbox/')[1]);
        if (waiting) waiting.notBefore = 0;
      }
    },
  ],
};

export const anyStep = fc.record({
  name: fc.oneof(
    ...Object.entries(STEPS).map(([name, [weight]]) => ({ arbitrary: fc.constant(name), weight })),
  ),
  phone: fc.nat(1),
  week: fc.nat(2),
  value: fc.boolean(),
  number: fc.nat(),
});

export async function take({ name, ...step }, family) {
  const phone = family.phones[step.phone];
  await family.pickUp(phone);
  const child = phone.app.children[phone.activeChild];
  const [, perform] = STEPS[name];

  // Work is counted once it has been saved.
  if (!WORK[name]) count(name);
  await perform({ ...step, name, family, phone, child, week: family.teacher.weeks[step.week] });
  // Sending goes on between the steps, and so is caught at every stage by the next.
  await sleep(3);
}
