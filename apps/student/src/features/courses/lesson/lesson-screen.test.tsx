import { toRichText } from '@icc/domain';
import { FlashList } from '@shopify/flash-list';
import { act, screen } from '@testing-library/react-native';
import { launchApp, rememberAccount } from '../../../../test/app';
import { repliesFor } from '../../../../test/family';
import { ALIF, lessonWith, practised, tested } from '../../../../test/lessons';
import { tap } from '../../../../test/play';
import { scriptServer } from '../../../../test/server';

const paragraph = (id) => ({ id, kind: 'text', text: { en: toRichText(`Paragraph ${id}`) } });

async function openLesson(changes) {
  const server = scriptServer({ ...repliesFor(), lesson: () => lessonWith(changes) });
  await rememberAccount();
  await launchApp(ALIF);
  await screen.findByRole('heading', { name: 'Lesson alif' });
  return server;
}

async function passThreeSeconds() {
  for (let second = 0; second < 3; second++) await act(() => jest.advanceTimersByTimeAsync(1_000));
}

test('a block newer than the app asks for an update, and the rest is shown', async () => {
  await openLesson({
    blocks: [{ id: 'new', kind: 'hologram' }, paragraph('one')],
    exercises: [practised('trueFalse'), tested('numeric')],
  });

  expect(await screen.findByText('Update the app to open this part.')).toBeOnTheScreen();
  expect(screen.getByText('Paragraph one')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /seven ayat/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Take the test' })).toBeOnTheScreen();
});

test('blocks that come into view are sent together, once, and complete the lesson', async () => {
  const server = await openLesson({
    blocks: ['one', 'two', 'three'].map(paragraph),
    viewedBlockIds: ['one'],
  });
  const { data, onViewableItemsChanged } = screen.UNSAFE_getByType(FlashList.type).props;
  for (const item of data) act(() => onViewableItemsChanged({ viewableItems: [{ item }] }));
  await passThreeSeconds();

  const sent = server.calls.filter(({ name }) => name === 'viewBlocks');
  expect(sent.map(({ input }) => input.blockIds)).toEqual([['one', 'two', 'three']]);
  expect(screen.getByText('You have completed this lesson.')).toBeOnTheScreen();
});

test('a covered lesson is left as it was, sends its blocks once, and catches up on return', async () => {
  const server = await openLesson({
    blocks: [paragraph('one')],
    exercises: [practised('trueFalse')],
  });
  server.handlers.submitAttempt = (sent) => ({ attempt: { ...sent, outcome: 'right', parts: [] } });
  const list = () => screen.UNSAFE_getByType(FlashList.type).props;
  act(() => list().onViewableItemsChanged({ viewableItems: [{ item: list().data[0] }] }));
  await tap('button', /seven ayat/);
  await passThreeSeconds();
  const drawn = list();

  await tap('radio', 'True');
  await tap('button', 'Check');
  await passThreeSeconds();
  expect(list() === drawn).toBe(true);
  expect(server.calls.filter(({ name }) => name === 'viewBlocks')).toHaveLength(1);

  server.isReachable = false;
  await tap('button', 'Close');
  expect(await screen.findByText('Correct')).toBeOnTheScreen();
});

test("a lesson takes its class from Home, and doesn't fetch the course", async () => {
  const server = await openLesson({});

  expect(server.calls.map(({ name }) => name)).not.toContain('lessonsByCourse');
});
