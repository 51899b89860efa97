import { letterShape } from '@icc/domain/letter-shape';
import { expect } from '../../support/fixtures';
import { field, record } from '../../support/student-app';

const part = (app, name) => app.locator(`[aria-label="${name}"]`).filter({ visible: true });

const tap =
  (role, ...names) =>
  async (app) => {
    for (const name of names) await app.getByRole(role, { name, exact: true }).click();
  };

const tapIn =
  (area, ...names) =>
  (app) =>
    tap('button', ...names)(part(app, area));

const type =
  (...texts) =>
  async (app) => {
    for (const [index, text] of texts.entries())
      await app.getByRole('textbox').nth(index).fill(text);
  };

/** Gives the three words these partners. The rows are shuffled, and fill from the top. */
const pair =
  (...partners) =>
  async (app) => {
    const words = ['بَيْت', 'قَلَم', 'بَاب'];
    const rows = app.getByRole('button', { name: /empty$/ });
    await expect(rows).toHaveCount(3);
    for (const row of await rows.evaluateAll((all) => all.map(({ ariaLabel }) => ariaLabel))) {
      await tapIn('Tiles', partners[words.findIndex((word) => row.includes(word))])(app);
    }
  };

const sort = (groups) => async (app) => {
  for (const [letter, group] of Object.entries(groups)) {
    await part(app, 'Tiles').getByText(letter).click();
    await app
      .getByRole('button', { name: new RegExp(`^Put in .?${group}`) })
      .click({ position: { x: 40, y: 20 } });
  }
};

const trace = (letter) => async (app) => {
  const canvas = app.getByLabel(/^Tracing area/);
  await canvas.hover();
  const { x, y, width } = await canvas.boundingBox();
  const [left, top, side] = (await canvas.locator('svg').first().getAttribute('viewBox')).split(
    ' ',
  );
  const moveTo = (across, down) =>
    app.mouse.move(x + ((across - left) * width) / side, y + ((down - top) * width) / side);

  const { strokes, dots } = letterShape(letter, 'isolated');
  for (const stroke of [...strokes, ...dots]) {
    await moveTo(stroke[0], stroke[1]);
    await app.mouse.down();
    for (let index = 2; index < stroke.length; index += 2)
      await moveTo(stroke[index], stroke[index + 1]);
    await app.mouse.up();
  }
};

/** Another try starts from the signs already placed. */
const vowel = (signs) => async (app) => {
  for (const [letter, sign] of Object.entries(signs)) {
    await part(app, 'Letters').getByRole('radio', { name: letter }).click();
    await tap('checkbox', sign)(app);
  }
};

const WORDS_TO_RECALL = ['هُوَ', 'اللَّهُ', 'أَحَدٌ'];

const recall = (rightSteps) => async (app) => {
  for (const [step, word] of WORDS_TO_RECALL.entries()) {
    await expect(app.getByText(`Word ${step + 1} of 3`)).toBeVisible();
    const options = part(app, 'Choices').getByRole('button');
    await options
      .filter(step < rightSteps ? { hasText: word } : { hasNotText: word })
      .first()
      .click();
  }
};

/** For the exercises in `writers`: ways to answer, each with the share of the point that it earns. */
export const answers = {
  multipleChoice: [
    [0, tap('radio', 'قَلَم')],
    [1, tap('radio', 'كِتَاب')],
  ],
  trueFalse: [
    [0, tap('radio', 'False')],
    [1, tap('radio', 'True')],
  ],
  fillBlanks: [
    [0, type('البنت', 'السوق')],
    [1 / 2, type('الولد', 'السوق')],
    [1, type('الولد', 'المسجد')],
  ],
  matching: [
    [0, pair('pen', 'door', 'house')],
    [1 / 3, pair('house', 'door', 'pen')],
    [1, pair('house', 'pen', 'door')],
  ],
  reordering: [
    [0, tapIn('Tiles', 'كِتَابٌ', 'جَدِيدٌ', 'هَذَا')],
    [1 / 3, tapIn('Tiles', 'هَذَا', 'جَدِيدٌ', 'كِتَابٌ')],
    [1, tapIn('Tiles', 'هَذَا', 'كِتَابٌ', 'جَدِيدٌ')],
  ],
  sorting: [
    [0, sort({ ش: 'Moon', ق: 'Sun' })],
    [1 / 2, sort({ ش: 'Sun', ق: 'Sun' })],
    [1, sort({ ش: 'Sun', ق: 'Moon' })],
  ],
  dictation: [
    [0, type('مدرسه')],
    [1, type('مدرسة')],
  ],
  writtenAnswer: [[null, (app) => field(app, 'Your answer').fill('بيتي صغير.')]],
  letterRecognition: [
    [0, tap('radio', 'ت')],
    [1, tap('radio', 'ب')],
  ],
  tableCompletion: [
    [0, type('كتابات', 'بيتان')],
    [1 / 2, type('كتب', 'بيتان')],
    [1, type('كتب', 'بيوت')],
  ],
  tracing: [
    [0, trace('ت')],
    [1, trace('ب')],
  ],
  numeric: [
    [0, type('6')],
    [1, type('۷')],
  ],
  findWord: [
    [0, tap('checkbox', 'الوَلَدُ')],
    [1, tap('checkbox', 'كَتَبَ')],
  ],
  listenRepeat: [[null, record]],
  recitation: [[null, record]],
  vowelling: [
    [0, vowel({ ك: 'Kasra', ت: 'Kasra', ب: 'Kasra' })],
    [2 / 3, vowel({ ك: 'Fatha', ب: 'Fatha' })],
    [1, vowel({ ت: 'Fatha' })],
  ],
  tajweedSpotting: [
    [0, tap('checkbox', 'لَمْ')],
    [1 / 2, tap('checkbox', 'يَلِدْ')],
    [1, tap('checkbox', 'يَلِدْ', 'يُولَدْ')],
  ],
  wordBuilding: [
    [0, tapIn('Tiles', 'ـم', 'قـ', 'ـلـ')],
    [1 / 3, tapIn('Tiles', 'قـ', 'ـم', 'ـلـ')],
    [1, tapIn('Tiles', 'قـ', 'ـلـ', 'ـم')],
  ],
  memoryRecall: [
    [0, recall(0)],
    [2 / 3, recall(2)],
    [1, recall(3)],
  ],
};
