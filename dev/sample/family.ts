import { createHash } from 'node:crypto';
import type { Services } from '../../apps/server/src/platform/services';
import { seededRandom } from '../../packages/domain/test/seeded-random';
import { addChild, signUpStudent } from '../people';
import type { Inbox } from '../stand-ins/inbox';
import type { OpenClass } from './open-institute';
import { FAMILY, FAMILY_PIN } from './people';
import { study } from './study';

/** Two children in one account. The elder keeps the younger out with a PIN. */
export async function enrolFamily({ db, publicUrl }: Services, inbox: Inbox, joined: OpenClass) {
  const younger = await signUpStudent(publicUrl, inbox, FAMILY);
  const elder = await addChild(younger, 'Sami');
  const pinHash = createHash('sha256').update(`${elder.id} ${FAMILY_PIN}`).digest('hex');
  await elder.api.family.setPin({ userId: elder.id, pinHash });

  for (const [seed, child] of [younger, elder].entries()) {
    await child.api.classes.joinClass({ studentId: child.id, code: joined.code });
    await study(db, { ...FAMILY, ...child }, joined, seededRandom(seed));
  }
}
