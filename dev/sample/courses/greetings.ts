import {
  arabic,
  choose,
  figure,
  fillGaps,
  lesson,
  listen,
  match,
  orderLines,
  prose,
  repeatAfter,
  sortInto,
  soundGrid,
  trueOrFalse,
  worth,
  writeAnswer,
} from '../../lessons';
import type { Materials, SampleCourse } from '../materials';

const PEACE = 'السَّلَامُ عَلَيْكُمْ';
const AND_PEACE = 'وَعَلَيْكُمُ السَّلَامُ';
const GOOD_MORNING = 'صَبَاحُ الْخَيْرِ';
const THANKS = 'شُكْرًا';
const GOODBYE = 'مَعَ السَّلَامَةِ';

const sayingHello = ({ picture, sound }: Materials) =>
  lesson({
    title: { fr: 'Dire bonjour', ar: 'التحية' },
    blocks: [
      figure(picture('teaForTwo'), {
        fr: 'Toute visite commence par un salut, et souvent par un thé.',
      }),
      arabic(`${PEACE}\n${AND_PEACE}`, {
        fr: '« Que la paix soit sur vous. » « Et sur vous la paix. »',
      }),
      listen(sound('salam'), { fr: 'Écoutez : le lam de l’article ne se prononce pas.' }),
    ],
    practice: [repeatAfter(sound('salam-reply'), AND_PEACE, { fr: 'Rendez le salut.' })],
    test: [
      choose(
        { fr: 'Que répondez-vous ?', audio: sound('salam') },
        { right: [AND_PEACE], wrong: [THANKS, GOODBYE] },
      ),
      fillGaps({ fr: 'Complétez : « Que la paix soit sur vous. »' }, PEACE, ['السلام']),
    ],
  });

const beingPolite = ({ sound }: Materials) =>
  lesson({
    title: { fr: 'Merci et au revoir', ar: 'الشكر والوداع' },
    blocks: [
      prose({
        fr: `# Trois formules pour la journée
          - Le matin, on souhaite un « matin de bien » : **sabah al-khayr**.
          - Pour remercier, un mot suffit : **choukran**.
          - À qui s’en va, on dit **ma‘a s-salama**.`,
      }),
      soundGrid(
        2,
        [
          { text: GOOD_MORNING, audio: sound('sabah-al-khayr') },
          { text: THANKS, audio: sound('shukran') },
          { text: GOODBYE, audio: sound('maa-s-salama') },
          { text: PEACE, audio: sound('salam') },
        ],
        { fr: 'Touchez une formule, puis répétez-la.' },
      ),
    ],
    practice: [
      match({ fr: 'Reliez chaque formule à son sens.' }, [
        [GOOD_MORNING, { fr: 'Bonjour' }],
        [THANKS, { fr: 'Merci' }],
        [GOODBYE, { fr: 'Au revoir' }],
      ]),
    ],
  });

const givingYourName = () =>
  lesson({
    title: { fr: 'Se présenter', ar: 'التعارف' },
    blocks: [
      arabic('مَا اسْمُكِ؟\nاِسْمِي مَرْيَمُ.', {
        fr: '« Comment t’appelles-tu ? » « Je m’appelle Maryam. »',
      }),
      prose({
        fr: `La fin du mot dit à qui appartient le nom.
          - **-i** : à moi
          - **-ka** : à toi, pour un homme
          - **-ki** : à toi, pour une femme`,
      }),
    ],
    practice: [
      sortInto({ fr: 'À qui parle-t-on ?' }, [
        [{ fr: 'À un homme' }, ['اسْمُكَ', 'بَيْتُكَ']],
        [{ fr: 'À une femme' }, ['كِتَابُكِ', 'قَلَمُكِ']],
      ]),
    ],
    test: [
      trueOrFalse(true, { fr: 'La terminaison -ki s’adresse à une femme.' }),
      worth(
        2,
        orderLines({ fr: 'Remettez le dialogue dans l’ordre.' }, [
          PEACE,
          AND_PEACE,
          'مَا اسْمُكَ؟',
          'اِسْمِي يُوسُفُ.',
        ]),
      ),
      worth(
        2,
        writeAnswer(
          { fr: 'Saluez la classe et présentez-vous en arabe.' },
          'السلام عليكم، اسمي مريم.',
        ),
      ),
    ],
  });

export const greetings: SampleCourse = {
  title: { fr: 'Premières conversations', ar: 'محادثاتي الأولى' },
  description: {
    fr: 'Saluer, remercier et se présenter en arabe, pour qui connaît déjà l’alphabet.',
  },
  language: 'fr',
  lessons: [sayingHello, beingPolite, givingYourName],
};
