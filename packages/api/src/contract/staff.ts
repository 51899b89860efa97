import { flag, record, uuid } from '@icc/domain';
import {
  count,
  emailSchema,
  languageSchema,
  nameSchema,
  rows,
  timestamp,
  typedPasswordSchema,
} from './fields';
import { done, route } from './route';
import { input, output } from './standard-schema';

const classId = uuid();
const teacherId = uuid();
const colleague = record({ id: uuid(), displayName: nameSchema, email: emailSchema });

const forOwners = {
  /** Inviting an address again sends it a new link, and ends the old one. */
  inviteTeacher: route('POST', '/invitations', 'Email an invitation to teach')
    .input(input({ email: emailSchema, language: languageSchema }))
    .output(done),

  withdrawInvitation: route('DELETE', '/invitations/{invitationId}', 'Withdraw an invitation')
    .input(input({ invitationId: uuid() }))
    .output(done),

  /** The successor takes the classes that would be left with no teacher. */
  removeTeacher: route('POST', '/staff/{teacherId}/removal', 'Remove a teacher from the institute')
    .input(input({ teacherId, successorId: uuid().optional() }))
    .output(done),

  handOverOwnership: route('PUT', '/institute/owner', 'Make a colleague the owner instead')
    .input(input({ teacherId, password: typedPasswordSchema }))
    .output(done),
};

export const staff = {
  ...forOwners,

  staff: route(
    'GET',
    '/staff',
    "The institute's teachers and, for its owner, the invitations",
  ).output(
    output({
      teachers: rows(
        colleague.shape({
          isOwner: flag(),
          classCount: count(),
          /** The names of the classes that have no other teacher. */
          soleClasses: rows(nameSchema),
        }),
      ),
      invitations: rows(
        record({
          id: uuid(),
          email: emailSchema,
          language: languageSchema,
          expiresAt: timestamp(),
          hasExpired: flag(),
        }),
      ),
    }),
  ),

  classTeachers: route('GET', '/classes/{classId}/teachers', 'Who teaches a class, and who could')
    .input(input({ classId }))
    .output(output({ teachers: rows(colleague.shape({ teaches: flag() })) })),

  setClassTeacher: route(
    'PUT',
    '/classes/{classId}/teachers/{teacherId}',
    'Add a teacher to a class, or take one off it',
  )
    .input(input({ classId, teacherId, teaches: flag() }))
    .output(done),
};
