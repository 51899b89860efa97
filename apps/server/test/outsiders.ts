import { decodeJwt } from 'jose';

/** What anyone in the class may do in their own name. */
const STUDYING = [
  'askQuestion',
  'submitAttempt',
  'submitTest',
  'submitHomework',
  'viewBlocks',
  'leaveClass',
  'joinClass',
];

/** What any teacher of the institute may do. */
const AUTHORING = [
  'reorderCourses',
  'saveCourse',
  'archiveCourse',
  'copyCourse',
  'createClass',
  'createLesson',
  'reorderLessons',
  'saveLessonDraft',
  'publishLesson',
  'duplicateLesson',
  'archiveLesson',
  'createHomework',
];

/** What only its owner may do. */
const OWNING = ['withdrawInvitation', 'removeTeacher', 'handOverOwnership'];

/** Everyone who is kept from the work of a classroom's student. */
export async function outsidersOf(world, { teacher, courseId, classId, code }) {
  async function newColleague(name) {
    const colleague = await world.newColleague(teacher);
    const { id } = await colleague.api.classes.createClass({ courseId, name });
    return { ...colleague, classId: id };
  }

  const [stranger, classmate, leaver, colleague, owner, elsewhere] = await Promise.all([
    world.newStudent(),
    world.newStudent({ code, displayName: 'Zaynab' }),
    world.newStudent({ code }),
    newColleague('Friday'),
    newColleague('Sunday'),
    world.newClassroom(),
  ]);
  await leaver.api.classes.leaveClass({ studentId: leaver.id, classId });
  await world.db.updateTable('user').set({ isOwner: true }).where('id', '=', owner.id).execute();

  const outsiders = [
    { name: 'a stranger', person: stranger, mayCall: ['joinClass'] },
    { name: 'a classmate', person: classmate, mayCall: STUDYING, isIn: 'class' },
    { name: 'a student who left', person: leaver, mayCall: STUDYING },
    { name: 'a teacher of another class', person: colleague, mayCall: AUTHORING, isIn: 'staff' },
    {
      name: "an owner who doesn't teach the class",
      person: owner,
      mayCall: [...AUTHORING, ...OWNING],
      isIn: 'staff',
    },
    { name: 'a teacher of another institute', person: elsewhere.teacher },
  ];
  return { outsiders, owner, classmate };
}

/** The id of the sign-in, which a link or a ticket names. */
export const signInOf = async ({ session }) => decodeJwt(await session.accessToken()).sid;
