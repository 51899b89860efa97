import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { refusalOf } from '@icc/api';
import { diskFiles } from '@icc/disk-files';
import { afterAll, inject } from 'vitest';
import { scratchDatabase } from '../../../dev/databases';
import { acceptInvitation, newDevice, signUpStudent } from '../../../dev/people';
import { createInbox } from '../../../dev/stand-ins/inbox';
import { invite } from '../src/features/accounts/invitations';
import { createInstitute } from '../src/features/institute/create-institute';
import { startServer } from '../src/start';
import { checked } from './checked-client';
import { freePort } from './free-port';

export const newPerson = (details = {}) => ({
  email: `${randomUUID()}@example.org`,
  password: 'seven tall palms',
  displayName: 'Maryam',
  language: 'en',
  ...details,
});

/** The code with which a request is refused; undefined if it succeeds. */
export const refusedWith = (request) =>
  request.then(
    () => undefined,
    (error) => refusalOf(error)?.code ?? Promise.reject(error),
  );

/** A real server on a database of its own, until the test file ends. */
export async function startWorld(providers = {}) {
  const database = await scratchDatabase(inject('templateUrl'));
  const filesDir = await mkdtemp(join(tmpdir(), 'icc-files-'));
  const inbox = createInbox();
  const secret = randomUUID();
  const servers = [];

  async function addServer(options = {}) {
    const port = await freePort();
    const url = `http://127.0.0.1:${port}`;
    const server = await startServer({
      databaseUrl: database.url,
      secret,
      host: '127.0.0.1',
      port,
      publicUrl: url,
      logLevel: 'error',
      providers: { mailer: inbox.mailer, files: diskFiles(filesDir), ...providers },
      ...options,
    });
    servers.push(server);
    return { url, services: server.services };
  }

  afterAll(async () => {
    await Promise.all(servers.map((server) => server.close()));
    await database.drop();
    await rm(filesDir, { recursive: true });
  });

  const { url, services } = await addServer();

  /** The owner of a new institute. */
  async function newTeacher(details) {
    const person = newPerson(details);
    const institute = { name: 'Al-Noor', timeZone: 'Europe/Paris', language: person.language };
    const link = await createInstitute(services, { ...institute, ownerEmail: person.email });
    return checked(await acceptInvitation(url, link, person));
  }

  async function newColleague(teacher, details) {
    const person = newPerson(details);
    const { id: instituteId } = await teacher.api.institute.institute();
    const link = await invite(services, {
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

  return {
    url,
    services,
    db: services.db,
    inbox,
    filesDir,
    addServer,
    newTeacher,
    newColleague,
    newStudent,
    newClassroom,
    newDevice: (app) => newDevice(url, app),
  };
}
