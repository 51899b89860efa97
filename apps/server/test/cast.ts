import { randomUUID } from 'node:crypto';
import { acceptInvitation, addChild, signUpStudent } from '../../../dev/people';
import { invite } from '../src/features/accounts/invitations';
import { createInstitute } from '../src/features/institute/create-institute';
import { checked } from './checked-client';

export const newPerson = (details = {}) => ({
  email: `${randomUUID()}@example.org`,
  password: 'seven tall palms',
  displayName: 'Maryam',
  language: 'en',
  ...details,
});

/** Makes people on a running server, in the ways that real ones arrive. */
export function createCast(url, inbox, inviter) {
  /** The owner of a new institute. */
  async function newTeacher(details) {
    const person = newPerson(details);
    const institute = { name: 'Al-Noor', timeZone: 'Europe/Paris', language: person.language };
    const link = await createInstitute(inviter, { ...institute, ownerEmail: person.email });
    return checked(await acceptInvitation(url, link, person));
  }

  async function newColleague(teacher, details) {
    const person = newPerson(details);
    const { id: instituteId } = await teacher.api.institute.institute();
    const link = await invite(inviter, {
      instituteId,
      email: person.email,
      language: 'en',
      asOwner: false,
    });
    return checked(await acceptInvitation(url, link, person));
  }

  /** Joins the class whose code is given. */
  async function newStudent({ code, ...details } = {}) {
    const student = checked(await signUpStudent(url, inbox, newPerson(details)));
    if (code) await student.api.classes.joinClass({ studentId: student.id, code });
    return student;
  }

  /** Another child of the same account. */
  async function newSibling(student, { code, displayName = 'Yusuf' } = {}) {
    const sibling = await addChild(student, displayName);
    if (code) await sibling.api.classes.joinClass({ studentId: sibling.id, code });
    return sibling;
  }

  /** A new institute with a course, a class and one student in it. */
  async function newClassroom() {
    const teacher = await newTeacher();
    const course = { title: { en: 'Reading' }, description: {}, language: 'en' };
    const { id: courseId } = await teacher.api.courses.createCourse(course);
    const { id: classId, code } = await teacher.api.classes.createClass({
      courseId,
      name: 'Saturday',
    });
    const student = await newStudent({ code });
    return { teacher, student, studentId: student.id, courseId, classId, code };
  }

  return { newTeacher, newColleague, newStudent, newSibling, newClassroom };
}
