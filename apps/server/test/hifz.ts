import { randomUUID } from 'node:crypto';
import { citationOf, linesOf, quote, splitForRecording } from '@icc/domain';
import { pinOf } from './review';

export const PLAN = {
  direction: 'fromNas',
  start: { sura: 114, aya: 1 },
  newLines: 5,
  revisionPages: 2,
  weekdays: [0, 1, 2, 3, 4, 5, 6],
};

export const AN_NABA = { sura: 78, from: 1, to: 40 };

const stamped = () => ({ id: randomUUID(), finishedAt: Date.now(), sentAt: Date.now() });
const memberOf = ({ classId, student }) => ({ classId, studentId: student.id });

export const planningOf = (room, plan = {}, after = [AN_NABA]) => ({
  ...memberOf(room),
  plan: { ...PLAN, ...plan },
  known: { before: [], after },
});

/** Turns memorisation on, and confirms a week for a student who knows an-Naba. */
export async function withHifz(room, plan, known) {
  const { hifz } = room.teacher.api;
  await hifz.setHifz({ classId: room.classId, isOn: true });
  await hifz.saveHifzPlan(planningOf(room, plan, known));
  await hifz.confirmPortions({ classId: room.classId });
  return room;
}

export async function portionsOf({ student, classId }, kind) {
  const { classes } = await student.api.classes.home({ studentId: student.id });
  const portions = classes.find(({ id }) => id === classId).hifz?.portions;
  return kind ? portions.filter((portion) => portion.kind === kind) : portions;
}

export const mapFor = (room) => room.student.api.hifz.hifzMap(memberOf(room));
export const knownBy = async (room) =>
  (await room.teacher.api.hifz.hifzRecord(memberOf(room))).known;

async function textOf({ student }, portion) {
  const juzs = await Promise.all(
    portion.juz.map((juz) => student.api.hifz.juzText({ juz: String(juz) })),
  );
  return quote(
    portion.ranges,
    juzs.flatMap(({ passages }) => passages),
  );
}

export const slipIn = async (room, portion, details) =>
  pinOf({ word: linesOf(await textOf(room, portion))[0][1], ...details });

export const hearingOf = (room, portion, rating = 'good', pins = []) => ({
  ...portion,
  ...memberOf(room),
  ...stamped(),
  rating,
  pins,
});

export async function recordingOf(room, portion) {
  const parts = splitForRecording(await textOf(room, portion)).map((part) => part.map(citationOf));
  const [recording, ...later] = parts.map(() => ({ mediaId: randomUUID(), durationMs: 3_000 }));
  return { ...portion, ...memberOf(room), ...stamped(), parts, answer: { recording, later } };
}

/** For the access scene. */
export async function hifzInputs(room) {
  const [member, { classId }, { hifz }] = [memberOf(room), room, room.teacher.api];
  await hifz.setHifz({ classId, isOn: true });
  await hifz.saveHifzPlan(planningOf(room));
  const { students } = await hifz.hifzClass({ classId });
  const [sabaq, manzil] = students.flatMap(({ portions }) => portions);
  const heard = hearingOf(room, sabaq, 'good', [await slipIn(room, sabaq)]);
  await hifz.hearPortion(heard);
  return {
    setHifz: { classId, isOn: false },
    hifzClass: { classId },
    confirmPortions: { classId },
    hifzRecord: member,
    saveHifzPlan: planningOf(room, { newLines: 9 }),
    adjustPortion: { ...manzil, ...member, ranges: [] },
    hearPortion: hearingOf(room, manzil),
    undoHearing: { ...member, id: heard.id },
    hifzMap: member,
    submitPortion: await recordingOf(room, manzil),
    juzText: { juz: '30' },
  };
}
