// Each screen is its address, then the buttons that lead on from there.

export const studentDoors = {
  welcome: ['/welcome'],
  'sign in': ['/welcome/sign-in', 'Sign in'],
  'sign up': ['/welcome/sign-up'],
  'sign in by code': ['/welcome/code'],
  'reset password': ['/welcome/reset'],
  privacy: ['/privacy'],
  'delete account': ['/delete-account'],
};

export function studentScreens(sample) {
  const { letterLessons, suraLessons, handedIn, due, handedBack, coming } = sample;
  const letters = `/classes/${sample.letters.id}`;
  const hifz = `/classes/${sample.circle.id}/hifz`;
  const today = new Date().toLocaleDateString('sv', { timeZone: 'Europe/London' });
  return {
    home: ['/'],
    'homework list': ['/homework'],
    messages: ['/messages'],
    progress: ['/progress'],
    profile: ['/profile'],
    'add a child': ['/profile', 'Add a child'],
    'sign out': ['/profile', 'Sign out'],
    join: ['/join'],
    'unsent work': ['/unsent'],
    course: [letters],
    'letters lesson': [letterLessons[0].path],
    'Quran lesson': [suraLessons[1].path],
    'ask teacher': [suraLessons[1].path, 'Ask teacher'],
    result: [`${letterLessons[0].path}/result`],
    'before a test': [`${letterLessons[3].path}/test`],
    test: [`${letterLessons[3].path}/test`, 'Start test'],
    'test overview': [`${letterLessons[3].path}/test`, 'All questions'],
    'due homework': [`${letters}/homework/${due.id}`],
    'homework exercise': [`${letters}/homework/${due.id}`, 'Start'],
    'corrected homework': [`${letters}/homework/${handedIn.id}`],
    thread: [`${letters}/messages`],
    corrections: ['/corrections'],
    correction: [`${letters}/corrections/${handedBack.id}`],
    redo: [`${letters}/corrections/${handedBack.id}/redo`],
    'live class': [`${letters}/live/${coming.id}`],
    hifz: [hifz],
    'hifz map': [`${hifz}/map`],
    portion: [`${hifz}/${today}/sabaq`],
    'portion recorder': [`${hifz}/${today}/sabaq/record`],
  };
}

export const exerciseScreens = ({ oneOfEachKind }) =>
  Object.fromEntries(oneOfEachKind.map(({ kind, path }) => [kind, [path]]));

export const consoleDoors = { 'sign in': ['/console/'] };

export function consoleScreens(sample) {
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
