import { NEUTRAL_BRAND } from '@icc/theme';

export const maryam = { id: 'maryam', displayName: 'Maryam', language: 'en' };

export const tokensFor = (user) => ({
  accessToken: `access-${user.id}`,
  refreshToken: `refresh-${user.id}`,
  expiresInSeconds: 900,
  account: { id: `account-${user.id}`, email: `${user.id}@example.org`, users: [user] },
});

export const joinedClass = (id, title) => ({
  id,
  name: `Class ${id}`,
  course: { id: `course-${id}`, title: { en: title }, description: {}, language: 'en' },
  institute: {
    id: 'noor',
    name: 'Noor Institute',
    brand: { ...NEUTRAL_BRAND, primary: '#7a1f3d' },
    logo: null,
  },
});

export const saturday = joinedClass('saturday', 'First steps in Arabic');

export const lessonProgress = (id, changes = {}) => ({
  id,
  title: { en: `Lesson ${id}` },
  status: 'notStarted',
  percent: 0,
  completedBlocks: 0,
  totalBlocks: 2,
  hasTest: true,
  score: null,
  ...changes,
});

const lessons = [lessonProgress('alif'), lessonProgress('ba')];

export const homeCard = (joined) => ({
  ...joined,
  unreadMessages: 0,
  lessonCount: 2,
  completedCount: 0,
  liveSessions: [],
  dueHomework: [],
  hifz: null,
  nextLesson: { id: 'alif', title: lessons[0].title },
});

const inAlif = { classId: 'saturday', lessonId: 'alif', lessonRevisionId: 'alif-1' };

export const viewing = (...blockIds) => ({ type: 'viewBlocks', payload: { ...inAlif, blockIds } });
export const sitting = { type: 'submitTest', payload: { ...inAlif, answers: [] } };

/** How the server answers Maryam, who is in the given classes and has begun none of them. */
export const repliesFor = (classes = [saturday]) => ({
  signIn: () => tokensFor(maryam),
  refresh: () => tokensFor(maryam),
  signOut: () => ({}),
  home: () => ({ classes: classes.map(homeCard) }),
  progressForUser: () => ({ classes: classes.map((joined) => ({ ...joined, lessons })) }),
  lessonsByCourse: ({ classId }) => ({ class: classes.find(({ id }) => id === classId), lessons }),
  leaveClass: () => ({}),
  viewBlocks: () => ({}),
  submitTest: ({ id }) => ({
    submission: { id, score: { percent: 75, isFinal: true }, isSurplus: false },
  }),
});
