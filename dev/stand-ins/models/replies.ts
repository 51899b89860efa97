import { hasArabic } from '@icc/domain';
import { keywordsIn, suraIn } from './keywords';
import { exercise, questionsOnLesson, questionsOnPassage } from './questions';

/** What the stand-in reads of a prompt. */
export interface Facts {
  request: string;
  earlierRequest?: string;
  language: string;
  course: { number: number };
  classes: { number: number; name: string; course: number }[];
  inView: { course?: number; lesson?: number };
  lessons: { title: string; content: string }[];
  draft?: {
    title?: string;
    text?: string;
    minutes?: number;
    weeks?: number;
    blocks?: { keep: number }[];
    exercises?: { keep: number; isTest?: true }[];
  };
}

const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

/** What follows the colon or the "that", as in "Tell them that class is off". */
const substanceOf = ({ request }: Facts) =>
  capitalised(request.replace(/^.*?(: | that | que | أنّ? | کہ )/, '').trim());

const topicOf = ({ request }: Facts) =>
  capitalised(/.*(?: about | on | sur | عن )([^,.،]{1,80})/.exec(request)?.[1] ?? '');

/** The classes with most words of their name in the request. */
function classesIn({ request, classes }: Facts) {
  if (keywordsIn(request).isForAll) return classes;
  // "Due Sunday" and "Sunday at 10" don't mean the Sunday class.
  const said = request.toLowerCase().replace(/(due|pour|it to) \p{L}+|\p{L}+ (at|à) \d/gu, '');
  const scoreOf = (name: string) =>
    (name.toLowerCase().match(/\p{L}{4,}/gu) ?? []).filter((word) => said.includes(word)).length;
  const best = Math.max(1, ...classes.map(({ name }) => scoreOf(name)));
  return classes.filter(({ name }) => scoreOf(name) === best);
}

function whoAndWhen(facts: Facts) {
  const { day, time } = keywordsIn(facts.request);
  return { classes: classesIn(facts).map(({ number }) => number), day, daysLater: 0, time };
}

async function study(facts: Facts, usualCount: number) {
  const { request, earlierRequest = '', language, lessons, draft } = facts;
  const { questions = draft ? 0 : usualCount, isByHeart, isRemoval } = keywordsIn(request);
  const named = await suraIn(request);
  const sura = named ?? (await suraIn(earlierRequest));
  const quran = String(sura?.number ?? '');

  const kept = (isTest?: true) =>
    (draft?.exercises ?? [])
      .filter((held) => held.isTest === isTest)
      .map(({ keep }) => exercise('keep', { keep }));
  const possible = [
    ...lessons.flatMap(({ content }) => questionsOnLesson(content)),
    ...(sura ? questionsOnPassage(quran) : []),
  ];
  const added = [
    ...(named ? [exercise(isByHeart ? 'recitationByHeart' : 'recitation', { quran })] : []),
    ...(draft ? possible.reverse() : possible).slice(0, questions),
  ];
  const subjects = [sura?.name[hasArabic(language) ? 'arabic' : 'latin'], lessons[0]?.title];
  return {
    title:
      draft?.title ??
      (subjects.filter(Boolean).join(' · ') || topicOf(facts) || substanceOf(facts).slice(0, 60)),
    quran,
    practice: isRemoval ? kept().slice(0, -1) : [...kept(), ...added],
    test: kept(true),
  };
}

const block = (fields: object) => ({ keep: null, quran: '', text: '', caption: '', ...fields });

export const REPLIES: Record<string, (facts: Facts) => object | Promise<object>> = {
  async brief(facts) {
    const { request, earlierRequest = '', inView } = facts;
    const { type, questions, lesson = inView.lesson } = keywordsIn(`${request} ${earlierRequest}`);
    const isStudy = questions ?? (await suraIn(request));
    const courses = classesIn(facts).map(({ course }) => course);
    return {
      type: type ?? (isStudy ? 'homework' : 'none'),
      course: courses.length > 0 ? Math.min(...courses) : 1,
      lessons: lesson ? [lesson] : [],
    };
  },

  async homework(facts) {
    const { title, practice } = await study(facts, facts.lessons.length * 3);
    const text = facts.draft?.text ?? substanceOf(facts).replace(/[,،] (due|pour|ليوم) .*/, '.');
    return { title, text, ...whoAndWhen(facts), exercises: practice };
  },

  session(facts) {
    const { draft, request } = facts;
    const { minutes = draft?.minutes ?? 60, weeks = draft?.weeks ?? 1 } = keywordsIn(request);
    const topic = topicOf(facts);
    const title = topic && !keywordsIn(topic).day ? topic : (draft?.title ?? '');
    return { title, ...whoAndWhen(facts), minutes, weeks };
  },

  message: (facts) => ({
    text: [facts.draft?.text, substanceOf(facts)].filter(Boolean).join('\n'),
    classes: whoAndWhen(facts).classes,
  }),

  async lesson(facts) {
    const { quran, ...lesson } = await study(facts, 3);
    const blocks = facts.draft?.blocks?.map(({ keep }) => block({ kind: 'keep', keep })) ?? [
      block({ kind: 'text', text: `# ${lesson.title}\n${substanceOf(facts)}` }),
      ...(quran ? [block({ kind: 'quran', quran })] : []),
    ];
    return { ...lesson, blocks };
  },
};
