import { fixture } from '../../support/chromium';
import { expect } from '../../support/fixtures';
import { attach, box, button, group } from '../../support/lesson-editor';

const SOUND = fixture('microphone.wav');

/** For each kind: its name in the picker, and how a teacher writes it. */
export const writers = {
  multipleChoice: [
    'Multiple choice',
    async (card) => {
      await box(card, 'Question').fill('Which word means book?');
      await box(card, 'Choice 1').fill('كِتَاب');
      await box(card, 'Choice 2').fill('قَلَم');
      await button(card, 'Add a choice').click();
      await box(card, 'Choice 3').fill('بَاب');
      await card.getByRole('radio', { name: 'Choice 1 is right' }).check();
    },
  ],
  trueFalse: [
    'True or false',
    async (card) => {
      await box(card, 'Statement').fill('Arabic is written from right to left.');
      await card.getByRole('radio', { name: 'True' }).check();
    },
  ],
  fillBlanks: [
    'Fill in the blanks',
    async (card) => {
      await box(card, 'Sentence').fill('ذَهَبَ الوَلَدُ إِلَى المَسْجِدِ.');
      await button(card, 'الوَلَدُ').click();
      await button(card, 'المَسْجِدِ').click();
      await box(card, 'Try an answer').fill('الولد');
      await expect(card.getByText('Marked right')).toBeVisible();
    },
  ],
  matching: [
    'Matching',
    async (card) => {
      for (const [index, [item, partner]] of [
        ['بَيْت', 'house'],
        ['قَلَم', 'pen'],
        ['بَاب', 'door'],
      ].entries()) {
        await box(card, `Item ${index + 1}`).fill(item);
        await box(card, `Partner ${index + 1}`).fill(partner);
      }
    },
  ],
  reordering: ['Reordering', (card) => box(card, 'Sentence').fill('هَذَا كِتَابٌ جَدِيدٌ')],
  sorting: [
    'Sorting',
    async (card) => {
      for (const [index, [name, item]] of [
        ['Sun letters', 'ش'],
        ['Moon letters', 'ق'],
      ].entries()) {
        const part = group(card, `Group ${index + 1}`);
        await box(part, `Group ${index + 1}`).fill(name);
        await button(part, 'Add an item').click();
        await box(part, 'Item 1').fill(item);
      }
    },
  ],
  dictation: [
    'Dictation',
    async (card) => {
      await attach(card, 'What students hear', SOUND);
      await box(card, 'What they should write').fill('مَدْرَسَة');
    },
  ],
  writtenAnswer: ['Written answer', (card) => box(card, 'Question').fill('Describe your home.')],
  letterRecognition: [
    'Letter recognition',
    async (card) => {
      await button(group(card, 'Letter'), 'ب').click();
      await box(card, 'Clue').fill('Ba');
    },
  ],
  tableCompletion: [
    'Table completion',
    async (card) => {
      await box(card, 'Heading 1').fill('Singular');
      await box(card, 'Heading 2').fill('Plural');
      for (const [row, cells] of [
        ['كِتَاب', 'كُتُب'],
        ['بَيْت', 'بُيُوت'],
      ].entries()) {
        for (const [column, text] of cells.entries())
          await box(card, `Row ${row + 1}, column ${column + 1}`).fill(text);
        await button(card, `Hide row ${row + 1}, column 2`).click();
      }
    },
  ],
  tracing: ['Letter tracing', (card) => button(group(card, 'Letter'), 'ب').click()],
  numeric: [
    'Numeric answer',
    async (card) => {
      await box(card, 'Question').fill('How many ayat has al-Fatiha?');
      await box(card, 'Right answer').fill('٧');
    },
  ],
  findWord: [
    'Find the word',
    async (card) => {
      await box(card, 'Question').fill('Find the verb.');
      await box(card, 'Text').fill('كَتَبَ الوَلَدُ رِسَالَةً');
      await button(card, 'كَتَبَ').click();
    },
  ],
  listenRepeat: ['Listen and repeat', (card) => attach(card, 'Your model', SOUND)],
  recitation: [
    'Recitation',
    async (card) => {
      await card.getByRole('combobox', { name: 'Sura' }).fill('112');
      await card.page().getByRole('option', { name: /^112/ }).click();
      await expect(card.getByRole('region')).toBeVisible();
    },
  ],
  vowelling: ['Vowelling', (card) => box(card, 'Text with its harakat').fill('كَتَبَ')],
  tajweedSpotting: [
    'Tajweed spotting',
    async (card) => {
      await box(card, 'Text').fill('لَمْ يَلِدْ وَلَمْ يُولَدْ');
      for (const word of ['يَلِدْ', 'يُولَدْ']) {
        await button(card, word).click();
        await card.page().getByRole('menuitem', { name: 'Qalqala' }).click();
        await expect(card.page().getByRole('menu')).toHaveCount(0);
      }
    },
  ],
  wordBuilding: [
    'Word building',
    async (card) => {
      await box(card, 'Question').fill('Build the word for pen.');
      await box(card, 'Word').fill('قلم');
    },
  ],
  memoryRecall: ['Memory recall', (card) => box(card, 'Text').fill('قُلْ هُوَ اللَّهُ أَحَدٌ')],
};
