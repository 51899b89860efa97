import { randomUUID } from 'node:crypto';
import { newLessonDraft, toRichText } from '@icc/domain';
import { NEUTRAL_BRAND } from '@icc/theme';
import { createInstitute } from '../../apps/server/src/features/institute/create-institute';
import type { Services } from '../../apps/server/src/platform/services';
import { samples } from '../../packages/domain/test/samples';
import { acceptInvitation, publishLesson, signUpStudent, type Person } from '../people';
import type { Inbox } from '../stand-ins/inbox';

const common = { password: 'sample-institute', language: 'en' } as const;
export const TEACHER: Person = {
  ...common,
  email: 'teacher@example.org',
  displayName: 'Sample Teacher',
};
export const STUDENT: Person = {
  ...common,
  email: 'student@example.org',
  displayName: 'Sample Student',
};

export async function loadSample(services: Services, inbox: Inbox) {
  const settings = { name: 'Al-Noor Institute', timeZone: 'Europe/London' };
  const link = await createInstitute(services, {
    ...settings,
    ownerEmail: TEACHER.email,
    language: 'en',
  });
  const teacher = await acceptInvitation(services.publicUrl, link, TEACHER);
  const { api } = teacher;
  await api.institute.saveInstitute({
    ...settings,
    brand: {
      ...NEUTRAL_BRAND,
      primary: '#0f5d56',
      secondary: '#d4a23c',
      fontHeading: 'readex-pro',
    },
    logo: null,
    version: randomUUID(),
    basedOn: [(await api.institute.institute()).version],
  });

  const { id: courseId } = await api.courses.createCourse({
    title: { en: 'First steps in Arabic', ar: 'خطواتي الأولى في العربية' },
    description: { en: 'Letters, vowels and the first suras.' },
    language: 'en',
  });
  const { passage } = await api.quran.passage({ sura: 1, from: 1, to: 7 });
  for (const isTest of [false, true]) {
    await publishLesson(teacher, courseId, {
      ...newLessonDraft({ en: isTest ? 'Test yourself' : 'Al-Fatiha' }),
      blocks: [
        {
          id: randomUUID(),
          kind: 'text',
          text: { en: toRichText('The Quran opens with these seven ayat.') },
        },
        { id: randomUUID(), kind: 'quran', passage, caption: {} },
      ],
      exercises: Object.values(samples)
        .map(({ exercise }) => ({ ...exercise, id: randomUUID(), isTest }))
        .filter((exercise) => !/mediaId|"ayat"/.test(JSON.stringify(exercise))),
    });
  }

  const { code } = await api.classes.createClass({ courseId, name: 'Saturday morning' });
  const student = await signUpStudent(services.publicUrl, inbox, STUDENT);
  await student.api.classes.joinClass({ studentId: student.id, code });
}
