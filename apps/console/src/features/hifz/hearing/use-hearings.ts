import type { HifzStudent } from '@icc/api';
import { mediaIdsIn, portionsInHand, type Pin, type Portion, type Rating } from '@icc/domain';
import { useState } from 'react';
import { useDesk, usePendingWrites } from '../../desk/desk-provider';
import type { Write } from '../../desk/writes';
import { UNMARKED } from '../../review/marker/use-draft';
import type { HifzClass } from '../use-hifz-class';

export const draftKeyOf = (studentId: string, { date, kind }: Pick<Portion, 'date' | 'kind'>) =>
  `${studentId}:${date}:${kind}`;

export const isWaiting = ({ rating, isSent }: Portion) => !rating && !isSent;

/** Who has what to recite. A hearing goes through the teacher's outbox, so the class never waits. */
export function useHearings({ class: { id: classId }, today, students }: HifzClass) {
  const { outbox, drafts } = useDesk();
  const unsent = usePendingWrites()
    .filter((write) => write.type === 'hear' || write.type === 'undoHearing')
    .filter(({ status }) => status !== 'refused');
  const [given, setGiven] = useState<(Write & { type: 'hear'; id: string })[]>([]);
  const last = given.at(-1);

  function withUnsent(studentId: string, portion: Portion): Portion {
    const key = draftKeyOf(studentId, portion);
    const write = unsent.findLast((each) => draftKeyOf(each.studentId, each) === key);
    if (!write) return portion;
    return { ...portion, rating: write.type === 'hear' ? write.rating : null };
  }

  const unsentFor = (studentId: string) =>
    unsent.flatMap((write) => (write.studentId === studentId ? write.id : []));

  return {
    classId,
    today,
    last,
    reciters: students
      .map((student) => ({
        ...student,
        portions: portionsInHand(student.portions, today).map((each) =>
          withUnsent(student.id, each),
        ),
      }))
      .filter(({ portions }) => portions.length > 0),

    async rate(student: HifzStudent, { date, kind, ranges }: Portion, rating: Rating, pins: Pin[]) {
      const whose = { classId, studentId: student.id, studentName: student.displayName };
      const write = { type: 'hear' as const, ...whose, date, kind, ranges, rating, pins };
      const id = await outbox.add(write, {
        after: [...mediaIdsIn(pins), ...unsentFor(student.id)],
      });
      drafts.setState({ [draftKeyOf(student.id, write)]: undefined });
      setGiven((all) => [...all, { ...write, id }]);
    },

    /** Takes back the last rating, and puts its slips back in hand. */
    async undo() {
      if (!last) return;
      const { id: hearingId, ranges, rating, pins, ...whose } = last;
      const after = unsentFor(last.studentId);
      await outbox.add({ ...whose, type: 'undoHearing', hearingId }, { after });
      drafts.setState({ [draftKeyOf(last.studentId, last)]: { ...UNMARKED, pins } });
      setGiven((all) => all.filter((each) => each !== last));
    },
  };
}

export type Hearings = ReturnType<typeof useHearings>;
