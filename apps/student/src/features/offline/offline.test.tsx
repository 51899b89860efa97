import { screen } from '@testing-library/react-native';
import { launchApp, rememberAccount } from '../../../test/app';
import { repliesFor, sitting } from '../../../test/family';
import { drive, served } from '../../../test/mocks/expo-file-system';
import { pass, press } from '../../../test/phone';
import { refuse, scriptServer } from '../../../test/server';
import { openStudent } from '../../offline';
import { dropCachedMedia } from '../media';

const FILE = { bytes: 6_000_000 };
const addressOf = (id) => `https://school.test/media/${id}`;

afterEach(() => dropCachedMedia('maryam'));

async function openCourse() {
  for (const id of ['alif', 'ba']) served.set(addressOf(id), FILE);
  scriptServer({
    ...repliesFor(),
    lesson: ({ lessonId }) => ({ id: lessonId, blocks: [{ video: { mediaId: lessonId } }] }),
    mediaLinks: ({ ids }) => ({
      expiresInSeconds: 600,
      links: ids.map((id) => ({ ...FILE, id, path: `/media/${id}`, extension: 'mp4' })),
    }),
  });
  await rememberAccount();
  await launchApp('/classes/saturday');
  await screen.findByText('Download course');
}

async function download(size) {
  await press('Download course');
  await pass(100);
  await press(size);
  await pass(100);
}

test('a download that is cut short is not called done, and goes on with what is left', async () => {
  await openCourse();
  served.set(addressOf('ba'), { ...FILE, cutAt: 1_000 });
  await download(/^Download .?12 MB/);
  expect(screen.getByText(/did not finish/)).toBeVisible();

  served.set(addressOf('ba'), FILE);
  await download(/^Download .?6 MB/);
  expect(screen.getByText(/^Downloaded/)).toBeVisible();
});

test('a course that does not fit says so', async () => {
  await openCourse();
  drive.isFull = true;
  await download(/^Download .?12 MB/);
  expect(screen.getByText(/no room for the course/)).toBeVisible();
});

test('refused work can still be found and sent after the last class is left', async () => {
  const server = scriptServer({
    ...repliesFor(),
    home: () => ({ ...repliesFor().home(), classes: [] }),
    submitTest: refuse('NOT_FOUND'),
  });
  await rememberAccount();
  await openStudent({ api: {} }, 'maryam').outbox.add(sitting);
  await launchApp();
  await screen.findByText('Enter a class code');
  await press('See unsent work');

  server.handlers.submitTest = repliesFor().submitTest;
  await press('Not sent – retry');
  expect(await screen.findByRole('heading', { name: 'Everything is sent' })).toBeVisible();
});
