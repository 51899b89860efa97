import { AsyncLocalStorage } from 'node:async_hooks';
import { readFileSync } from 'node:fs';

/** How often each thing has happened, so that a run can show what it proved. */
export const tally = {};
export const count = (name) => (tally[name] = (tally[name] ?? 0) + 1);

/** The run of the app whose code is executing. The server and the teacher are in none. */
export const runs = new AsyncLocalStorage();

export const trueTime = Date.now;
export const phoneTime = () => trueTime() + (runs.getStore()?.phone.clockError ?? 0);

export const newPhone = () => ({
  entries: new Map(),
  files: new Map(),
  refreshToken: null,
  clockError: 0,
  isFull: false,
});

/** One life of the app's process. It is killed when it has used the device `usesLeft` more times. */
export function newRun(phone) {
  const run = { phone, usesLeft: Infinity, isDead: false };
  const death = new Promise((resolve) => (run.die = resolve));
  return Object.assign(run, { attempt: (work) => Promise.race([runs.run(run, work), death]) });
}

/** A killed process finishes nothing that it had begun. */
function survive(run) {
  if (run.usesLeft-- > 0) return;
  if (!run.isDead) count('killed');
  run.isDead = true;
  run.die();
  return new Promise(() => undefined);
}

/** The app may be killed just before a use of the device, or just after it has taken effect. */
export const deviceUse =
  (work) =>
  async (...inputs) => {
    const run = runs.getStore();
    await survive(run);
    try {
      return await work(run.phone, ...inputs);
    } finally {
      await survive(run);
    }
  };

const diskWrite = (work) =>
  deviceUse((phone, ...inputs) => {
    if (!phone.isFull) return work(phone, ...inputs);
    count('diskFull');
    throw new Error('No space left on device.');
  });

export const storage = {
  get: deviceUse(({ entries }, key) => entries.get(key)),
  set: diskWrite(({ entries }, key, value) => void entries.set(key, value)),
  remove: deviceUse(({ entries }, key) => void entries.delete(key)),
  keysBetween: deviceUse(({ entries }, first, end) =>
    [...entries.keys()].filter((key) => key >= first && key < end),
  ),
};

export const tokenStore = {
  read: deviceUse((phone) => phone.refreshToken),
  write: deviceUse((phone, token) => void (phone.refreshToken = token)),
};

const TAKE = new Blob([readFileSync(new URL('../../fixtures/tones.mp3', import.meta.url))]);

const inside = ({ files }, folder) =>
  [...files.keys()].filter((path) => path.startsWith(`${folder}/`));

export const files = {
  adopt: diskWrite(({ files }, _address, path) => void files.set(path, TAKE)),
  read: deviceUse(({ files }, path) => files.get(path)),
  list: deviceUse((phone, folder) =>
    inside(phone, folder).map((path) => path.slice(folder.length + 1).split('/')[0]),
  ),
  move: deviceUse(({ files }, from, to) => void files.set(to, files.get(from)).delete(from)),
  remove: deviceUse((phone, folder) =>
    inside(phone, folder).forEach((path) => phone.files.delete(path)),
  ),
};
