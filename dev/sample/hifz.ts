import { randomUUID } from 'node:crypto';
import type { Api } from '@icc/api';
import { linesOf, type AyaRange, type HifzPlan } from '@icc/domain';

interface Circle {
  id: string;
  teacher: { api: Api };
}

/** The sura that each student has reached, coming from an-Nas. */
const REACHED = [87, 99, 78, 93, 67, 103, 83, 89, 72];
const AL_KAFIRUN = { sura: 109, from: 1, to: 6 };
const DAY_MS = 86_400_000;

async function hearYesterday({ teacher, id: classId }: Circle, studentId: string, range: AyaRange) {
  const { passage } = await teacher.api.quran.passage(range);
  const slip = { category: 'memory', rule: null, voice: null, atMs: null } as const;
  const word = linesOf([passage])[3]?.[2] ?? null;
  const finishedAt = Date.now() - DAY_MS;
  await teacher.api.hifz.hearPortion({
    ...{ id: randomUUID(), classId, studentId, finishedAt, sentAt: Date.now() },
    date: new Date(finishedAt).toISOString().slice(0, 10),
    kind: 'manzil',
    ranges: [range],
    rating: 'good',
    pins: [{ ...slip, id: randomUUID(), word, text: 'Aya 4 is not the same as aya 2' }],
  });
}

/** A circle in which everyone is at a different place. */
export async function memorise(circle: Circle, reached = REACHED) {
  const { hifz, quran } = circle.teacher.api;
  const classId = circle.id;
  const { suras } = await quran.suras();
  await hifz.setHifz({ classId, isOn: true });

  for (const [place, { id: studentId }] of (await hifz.hifzClass({ classId })).students.entries()) {
    const sura = reached[place] ?? 96;
    const plan: HifzPlan = {
      direction: 'fromNas',
      start: { sura, aya: 1 },
      newLines: 3 + (place % 3),
      revisionPages: 3,
      weekdays: [0, 1, 2, 3, 4, 5, 6],
    };
    const after = suras
      .slice(sura)
      .map(({ number, ayaCount }) => ({ sura: number, from: 1, to: ayaCount }));
    await hifz.saveHifzPlan({ classId, studentId, plan, known: { before: [], after } });
    await hearYesterday(circle, studentId, AL_KAFIRUN);
  }
  await hifz.confirmPortions({ classId });
}
