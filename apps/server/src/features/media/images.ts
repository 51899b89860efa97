import { refusal } from '@icc/api';
import { LIMITS } from '@icc/domain';
import sharp from 'sharp';

/** JPEG, PNG, GIF, WebP, TIFF and AVIF, in hex. Nothing else reaches a decoder, SVG least of all. */
const SIGNATURES =
  /^(ffd8ff|89504e47|47494638|52494646.{8}57454250|49492a00|4d4d002a|.{8}66747970617669)/;

const FRAMES = {
  logo: { width: 512, height: 512, mayMove: false },
  // Tall enough for the harakat on a scanned page. Moving pictures show how a letter is written.
  lessonImage: { width: 1440, height: 2880, mayMove: true },
};

function damaged(): never {
  throw refusal('DAMAGED_FILE');
}

/** An upright WebP in sRGB, sized for a phone. sharp writes no metadata unless it is told to. */
export async function fitForPhones(original: Buffer, purpose: keyof typeof FRAMES) {
  if (!SIGNATURES.test(original.toString('hex', 0, 12))) throw refusal('UNSUPPORTED_FILE');
  const { mayMove, ...frame } = FRAMES[purpose];

  const header = await sharp(original, { limitInputPixels: false }).metadata().catch(damaged);
  const frames = mayMove ? (header.delay?.length ?? 1) : 1;
  if (header.width * header.height * frames > LIMITS.imagePixels) {
    throw refusal('TOO_MANY_PIXELS', { limit: LIMITS.imagePixels / 1_000_000 });
  }

  // Many cameras write JPEGs that draw warnings and are whole.
  const { data, info } = await sharp(original, { animated: frames > 1, failOn: 'error' })
    .autoOrient()
    .resize({ ...frame, fit: 'inside', withoutEnlargement: true })
    // Red harakat on white would otherwise smear.
    .webp({ quality: 82, smartSubsample: true })
    .timeout({ seconds: 120 })
    .toBuffer({ resolveWithObject: true })
    .catch(damaged);
  return { data, width: info.width, height: info.pageHeight ?? info.height };
}
