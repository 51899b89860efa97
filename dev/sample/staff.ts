import type { Client } from '@icc/api';
import { invite } from '../../apps/server/src/features/accounts/invitations';
import type { Services } from '../../apps/server/src/platform/services';
import { acceptInvitation } from '../people';
import { COLLEAGUE } from './people';

/** A co-teacher for a class, an invitation that is still open, and a class of last term. */
export async function addStaff(services: Services, { api }: Client, classId: string) {
  const { email, language } = COLLEAGUE;
  const { id: instituteId } = await api.institute.institute();
  const link = await invite(services, { instituteId, email, language, asOwner: false });
  const { id: teacherId } = await acceptInvitation(services.publicUrl, link, COLLEAGUE);
  await api.staff.setClassTeacher({ classId, teacherId, teaches: true });
  await api.staff.inviteTeacher({ email: 'invited@example.org', language });

  const { course } = (await api.classes.roster({ classId })).class;
  const { id } = await api.classes.createClass({ courseId: course.id, name: 'Summer school' });
  await api.terms.archiveClass({ classId: id, archived: true });
}
