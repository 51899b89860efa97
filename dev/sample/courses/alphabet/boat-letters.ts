import {
  choose,
  figure,
  lesson,
  match,
  pickLetter,
  prose,
  repeatAfter,
  sortInto,
  soundGrid,
  trace,
  watch,
  worth,
} from '../../../lessons';
import type { Materials } from '../../materials';

export const boatLetters = ({ picture, sound, video }: Materials) =>
  lesson({
    title: {
      en: 'Ba, ta and tha',
      fr: 'Ba, ta et tha',
      ar: 'الباء والتاء والثاء',
      ur: 'با، تا اور ثا',
    },
    blocks: [
      figure(picture('boats'), {
        en: 'Three letters shaped like a boat',
        fr: 'Trois lettres en forme de barque',
        ar: 'ثلاثة حروف تشبه القارب',
        ur: 'کشتی جیسی شکل کے تین حروف',
      }),
      prose({
        en: `# Count the dots
          - **Ba** has one dot below. Close your lips, as in “boat”.
          - **Ta** has two dots above. It sounds like the start of “tea”.
          - **Tha** has three dots above. Touch your top teeth with the tip of your tongue, as in “three”.`,
        fr: `# Compte les points
          - **Ba** a un point dessous. Ferme les lèvres, comme dans « barque ».
          - **Ta** a deux points dessus. Il se dit comme dans « tapis ».
          - **Tha** a trois points dessus. Souffle, le bout de la langue sous les dents du haut.`,
        ar: `# عُدّ النقاط
          - **الباء** تحتها نقطة، وتخرج بانطباق الشفتين.
          - **التاء** فوقها نقطتان، وتخرج من طرف اللسان مع أصول الثنايا العليا.
          - **الثاء** فوقها ثلاث نقاط، وتخرج من طرف اللسان مع أطراف الثنايا العليا.`,
        ur: `# نقطے گنیں
          - **با** کے نیچے ایک نقطہ ہے۔ یہ دونوں ہونٹ ملانے سے ادا ہوتی ہے۔
          - **تا** کے اوپر دو نقطے ہیں۔ زبان کی نوک اوپر کے دانتوں کی جڑ سے لگائیں۔
          - **ثا** کے اوپر تین نقطے ہیں۔ زبان کی نوک اوپر کے دانتوں کے کنارے سے لگائیں۔`,
      }),
      soundGrid(
        3,
        [
          { text: 'ب', audio: sound('letter-ba') },
          { text: 'ت', audio: sound('letter-ta') },
          { text: 'ث', audio: sound('letter-tha') },
        ],
        {},
      ),
      watch(video('writing-ba'), {
        en: 'Draw the boat from the right, then add the dot.',
        fr: 'Trace la barque en partant de la droite, puis ajoute le point.',
        ar: 'ارسم القارب من اليمين، ثم ضع النقطة.',
        ur: 'دائیں طرف سے کشتی بنائیں، پھر نقطہ لگائیں۔',
      }),
    ],
    practice: [
      trace('ب'),
      match(
        {
          en: 'Match each letter to its dots.',
          fr: 'Relie chaque lettre à ses points.',
          ar: 'صِل كل حرف بعدد نقاطه.',
          ur: 'ہر حرف کو اس کے نقطوں سے ملائیں۔',
        },
        [
          ['ب', { en: 'One dot', fr: 'Un point', ar: 'نقطة', ur: 'ایک نقطہ' }],
          ['ت', { en: 'Two dots', fr: 'Deux points', ar: 'نقطتان', ur: 'دو نقطے' }],
          ['ث', { en: 'Three dots', fr: 'Trois points', ar: 'ثلاث نقاط', ur: 'تین نقطے' }],
        ],
      ),
      repeatAfter(sound('letter-tha'), 'ثَاء'),
    ],
    test: [
      pickLetter('ت', { audio: sound('letter-ta') }),
      worth(
        2,
        sortInto(
          {
            en: 'Where are the dots?',
            fr: 'Où sont les points ?',
            ar: 'أين النقاط؟',
            ur: 'نقطے کہاں ہیں؟',
          },
          [
            [{ en: 'Above', fr: 'Dessus', ar: 'فوق الحرف', ur: 'اوپر' }, ['ت', 'ث', 'ن']],
            [{ en: 'Below', fr: 'Dessous', ar: 'تحت الحرف', ur: 'نیچے' }, ['ب', 'ي']],
          ],
        ),
      ),
      choose(
        {
          en: 'Which letters have three dots?',
          fr: 'Quelles lettres ont trois points ?',
          ar: 'أيّ الحروف عليها ثلاث نقاط؟',
          ur: 'کن حروف پر تین نقطے ہیں؟',
        },
        { right: ['ث', 'ش'], wrong: ['ت', 'ق'] },
      ),
      trace('ت'),
    ],
  });
