import type { Services } from '../../apps/server/src/platform/services';
import { scriptedDrafter } from '../stand-ins/models';
import type { OpenClass } from './open-institute';

const REQUESTS = [
  'Tell them that we meet in the upstairs room next week',
  'Homework: recite al-Ikhlas and three questions on lesson 2, due Friday',
];

/** Leaves drafts awaiting approval, unless that would spend a real model's time and money. */
export async function askForDrafts({ drafter }: Services, open: OpenClass | undefined) {
  if (!open || drafter !== scriptedDrafter) return;
  for (const words of REQUESTS) {
    const stages = await open.teacher.api.assistant.createDraft({ classId: open.id, words });
    for await (const { stage } of stages) if (stage === 'done') break;
  }
}
