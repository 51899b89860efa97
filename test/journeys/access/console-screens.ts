import { TEACHER } from '../../../dev/sample/people';
import { signInToConsole } from '../../support/console';
import { DESKTOP } from '../../support/fixtures';
import { inspect } from './inspect';

const consoleDoors = { 'sign in': ['/console/'] };

function consoleScreens(sample) {
  const { student, letters, letterLessons, suraLessons, handedIn, due, held, handedBack } = sample;
  const hifz = `/console/classes/${sample.circle.id}/hifz`;
  const taught = `/console/classes/${letters.id}`;
  const editor = `/console/lessons/${suraLessons[1].id}`;
  return {
    overview: ['/console/'],
    assistant: ['/console/', 'Assistant'],
    review: ['/console/review'],
    'marked answer': [`/console/review/attempts/${handedBack.id}`],
    'homework list': ['/console/homework'],
    'hand-ins': [`/console/homework/${handedIn.id}`],
    'homework editor': [`/console/homework/${due.id}/edit`],
    thread: [`/console/messages/${letters.id}/${student.id}`],
    live: ['/console/live'],
    attendance: [`/console/live/attendance/${held.id}`],
    courses: ['/console/courses'],
    course: [`/console/courses/${letters.courseId}`],
    'lesson editor': [editor],
    importer: [editor, 'Import test questions'],
    classes: ['/console/classes'],
    class: [taught],
    "a student's work": [taught, /^Adam, /],
    roster: [`${taught}?tab=students`],
    'join card': [`${taught}/card`],
    student: [`${taught}/students/${student.id}`],
    'missed questions': [`${taught}/lessons/${letterLessons[0].id}`],
    reports: [`${taught}/reports`],
    'hifz week': [hifz],
    hearing: [`${hifz}/hear`],
    theme: ['/console/theme'],
    staff: ['/console/staff'],
    profile: ['/console/profile'],
  };
}

export async function inspectConsole(newBrowser, sample) {
  const desk = await newBrowser(DESKTOP);
  await inspect(desk, consoleDoors);
  await signInToConsole(desk, TEACHER);
  await inspect(desk, consoleScreens(sample));
}
