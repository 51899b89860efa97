import sharp from 'sharp';
import { expect, test } from 'vitest';
import { fixture } from '../../../test/media';
import { refusedWith } from '../../../test/world';
import { fitForPhones } from './images';

const plain = (background, width = 64, height = 64) =>
  sharp({ create: { width, height, channels: 4, background } });

const pixelOf = async (data, left, top) => [
  ...(await sharp(data).extract({ left, top, width: 1, height: 1 }).raw().toBuffer()),
];

const near = (...channels) => channels.map((value) => expect.closeTo(value, -1.7));

test('a photo is turned upright, resized and stripped of where it was taken', async () => {
  expect(await sharp(fixture('photo.jpg')).metadata()).toMatchObject({
    width: 2400,
    orientation: 6,
  });

  const { data, ...size } = await fitForPhones(fixture('photo.jpg'), 'lessonImage');
  const { exif, xmp, icc, format } = await sharp(data).metadata();

  expect(size).toEqual({ width: 1440, height: 1920 });
  expect({ exif, xmp, icc, format }).toEqual({ format: 'webp' });
  const grass = near(0x3f, 0x7d, 0x4e);
  expect(await pixelOf(data, 20, 1900)).toEqual(grass);
  expect(await pixelOf(data, 1420, 1900)).toEqual(grass);
});

test('a logo keeps its transparency', async () => {
  const { data, width } = await fitForPhones(
    await plain('#0000', 900, 300).png().toBuffer(),
    'logo',
  );

  expect(width).toBe(512);
  expect((await pixelOf(data, 5, 5))[3]).toBe(0);
});

test.each([
  ['CMYK JPEG', (image) => image.removeAlpha().toColourspace('cmyk').jpeg()],
  ['16-bit PNG', (image) => image.toColourspace('rgb16').png()],
  ['TIFF', (image) => image.tiff({ compression: 'lzw' })],
  ['AVIF', (image) => image.avif()],
  ['WebP', (image) => image.webp()],
])('a small %s keeps its colour and size', async (_name, encode) => {
  const original = await encode(plain('#a8452f')).toBuffer();
  const { data, ...size } = await fitForPhones(original, 'lessonImage');

  expect(size).toEqual({ width: 64, height: 64 });
  expect(await pixelOf(data, 30, 30)).toEqual(near(0xa8, 0x45, 0x2f));
});

test('a GIF goes on moving in a lesson, and stands still as a logo', async () => {
  const frames = await Promise.all(['red', 'blue'].map((colour) => plain(colour).png().toBuffer()));
  const gif = await sharp(frames, { join: { animated: true } })
    .gif({ delay: 100 })
    .toBuffer();
  const pagesOf = async ({ data }) => (await sharp(data).metadata()).pages ?? 1;

  const moving = await fitForPhones(gif, 'lessonImage');
  expect(moving).toMatchObject({ width: 64, height: 64 });
  expect(await pagesOf(moving)).toBe(2);
  expect(await pagesOf(await fitForPhones(gif, 'logo'))).toBe(1);
});

test.each([
  [
    'an SVG',
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    'UNSUPPORTED_FILE',
  ],
  ['a HEIC photo', fixture('photo.heic'), 'UNSUPPORTED_FILE'],
  ['a sound', fixture('tones.mp3'), 'UNSUPPORTED_FILE'],
  ['half a JPEG', fixture('photo.jpg').subarray(0, 10_000), 'DAMAGED_FILE'],
  ['the first bytes of a JPEG', fixture('photo.jpg').subarray(0, 20), 'DAMAGED_FILE'],
])('%s is refused', async (_name, file, code) => {
  expect(await refusedWith(fitForPhones(file, 'lessonImage'))).toBe(code);
});

test('a small file that claims a huge picture is refused before it is decoded', async () => {
  const jpeg = await plain('white').jpeg().toBuffer();
  const frameHeader = jpeg.indexOf('ffc0', 'hex');
  jpeg.writeUInt16BE(30_000, frameHeader + 5);
  jpeg.writeUInt16BE(30_000, frameHeader + 7);

  expect(await refusedWith(fitForPhones(jpeg, 'lessonImage'))).toBe('TOO_MANY_PIXELS');
});
