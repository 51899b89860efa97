import { UnreachableError } from '@icc/api';
import { LIMITS } from '@icc/domain';
import NetInfo from '@react-native-community/netinfo';
import { disk, downloaded, drive, served } from '../../../test/mocks/expo-file-system';
import { DiskFullError } from '../../device/files/disk-full';
import { openStudent } from '../../offline';
import { bytesOfCopies } from '../../offline/media/shelves';
import { createLibrary, dropCachedMedia, dropClassMedia } from './library';

jest.useFakeTimers({ advanceTimers: true });

const SERVER = 'https://school.example';
const FILES = {
  video: { extension: 'mp4', bytes: 9_000 },
  film: { extension: 'mp4', bytes: 80_000_000 },
  sound: { extension: 'm4a', bytes: 300 },
  picture: { extension: 'webp', bytes: 20 },
  converting: { extension: null, bytes: 700 },
};
const addressOf = (id) => `${SERVER}/media/${id}`;

function setUp(studentId = 'amina') {
  for (const [id, { bytes }] of Object.entries(FILES)) served.set(addressOf(id), { bytes });
  const mediaLinks = jest.fn(async ({ ids }) => ({
    expiresInSeconds: 600,
    links: ids
      .filter((id) => id in FILES)
      .map((id) => ({
        id,
        path: `/media/${id}?pass=${mediaLinks.mock.calls.length}`,
        ...FILES[id],
      })),
  }));
  const client = { serverUrl: SERVER, api: { media: { mediaLinks } } };
  return { ...createLibrary(openStudent(client, studentId)), mediaLinks };
}

afterEach(() => Promise.all(['amina', 'bilal'].map(dropCachedMedia)));

test('links asked for together cost one request, and are renewed before they expire', async () => {
  const { locate, mediaLinks } = setUp();
  await Promise.all([locate('sound'), locate('picture'), locate('sound')]);
  expect(mediaLinks.mock.calls).toEqual([[{ ids: ['sound', 'picture'], studentId: 'amina' }]]);

  jest.advanceTimersByTime(60_000);
  expect(await locate('sound')).toMatch(/pass=1$/);
  jest.advanceTimersByTime(500_000);
  expect(await locate('sound')).toMatch(/pass=2$/);
});

test('more links than one request may name are split between requests', async () => {
  const { keep, mediaLinks } = setUp();
  await keep(
    'qaida',
    Array.from({ length: LIMITS.mediaLinks + 1 }, (_, index) => `cell${index}`),
  );
  expect(mediaLinks.mock.calls.map(([{ ids }]) => ids.length)).toEqual([LIMITS.mediaLinks, 1]);
});

test("a lesson's files are kept once, smallest first, and then need no network", async () => {
  const { keep } = setUp();
  const lesson = ['video', 'sound', 'picture'];
  expect(await Promise.all([keep('qaida', lesson), keep('qaida', lesson)])).toEqual([true, true]);
  expect(downloaded).toEqual(['picture', 'sound', 'video'].map(addressOf));
  expect(await bytesOfCopies('amina', 'qaida')).toBe(9_320);

  const restarted = setUp();
  expect(await restarted.locate('sound')).toMatch(/^file:\/\/\/document\/.*\.m4a$/);
  expect(restarted.mediaLinks).not.toHaveBeenCalled();
});

test.each([
  ['a dropped connection', { bytes: 300, cutAt: 120 }],
  ["a captive portal's page", { bytes: 51 }],
])('%s leaves no copy and holds back no other file, and a later try mends it', async (_, reply) => {
  const { keep, locate } = setUp();
  served.set(addressOf('sound'), reply);
  expect(await keep('qaida', ['sound', 'video'])).toBe(false);
  expect(await locate('sound')).toMatch(/^https:/);
  expect([...disk.values()]).toEqual([9_000]);

  served.set(addressOf('sound'), { bytes: 300 });
  expect(await keep('qaida', ['sound', 'video'])).toBe(true);
});

test('a file that is still arriving is not played, and signing out stops it', async () => {
  const { keep, locate } = setUp();
  served.set(addressOf('video'), { bytes: 9_000, cutAt: 4_000, hangs: true });
  const keeping = keep('qaida', ['video']);
  await jest.advanceTimersByTimeAsync(100);
  expect(await locate('video')).toMatch(/^https:/);

  await dropCachedMedia('amina');
  expect([await keeping, disk.size]).toEqual([false, 0]);
});

test('a recording that the server has yet to convert is not kept', async () => {
  expect([await setUp().keep('qaida', ['converting']), downloaded]).toEqual([false, []]);
});

test('a link that fails gives way to a new one, and a copy that fails to a link', async () => {
  const { keep, locate } = setUp();
  expect(await locate('sound', await locate('sound'))).toMatch(/pass=2$/);
  await keep('qaida', ['sound']);
  expect(await locate('sound', await locate('sound'))).toMatch(/^https:/);
});

test("a sibling's copy is never used", async () => {
  await setUp('bilal').keep('qaida', ['sound']);
  const { locate, mediaLinks } = setUp('amina');
  mediaLinks.mockRejectedValue(new UnreachableError());
  await expect(locate('sound')).rejects.toThrow(UnreachableError);
});

test("leaving drops one class's files and signing out the rest, but neither drops a take", async () => {
  const { keep, keepTake, locate } = setUp();
  await keep('qaida', ['sound', 'picture']);
  await keep('tajweed', ['sound']);
  await setUp('bilal').keep('qaida', ['picture']);
  disk.set('file:///document/Audio/new.m4a', 5);
  const take = await keepTake({ address: 'file:///document/Audio/new.m4a', extension: 'm4a' });

  await dropClassMedia('amina', 'qaida');
  expect(await bytesOfCopies('amina')).toBe(300);
  await dropCachedMedia('amina');
  expect([await bytesOfCopies('amina'), await bytesOfCopies('bilal')]).toEqual([0, 20]);
  expect(disk.get(await locate(take))).toBe(5);
});

test('a large video waits for Wi-Fi, and holds back nothing else', async () => {
  const { keep } = setUp();
  NetInfo.fetch.mockResolvedValueOnce({ type: 'cellular', details: {} });
  expect([await keep('qaida', ['film', 'sound']), downloaded]).toEqual([
    false,
    [addressOf('sound')],
  ]);

  NetInfo.fetch.mockResolvedValueOnce({ type: 'wifi', details: { isConnectionExpensive: true } });
  expect(await keep('qaida', ['film', 'sound'])).toBe(false);
  NetInfo.fetch.mockResolvedValueOnce({ type: 'wifi', details: { isConnectionExpensive: false } });
  expect(await keep('qaida', ['film', 'sound'])).toBe(true);
});

test('a full disk is reported before anything is fetched', async () => {
  drive.isFull = true;
  await expect(setUp().keep('qaida', ['sound'])).rejects.toThrow(DiskFullError);
  expect(downloaded).toEqual([]);
});
