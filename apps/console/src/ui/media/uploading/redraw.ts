import { refusal } from '@icc/api';

const LONG_SIDE = 2400;

/** A PNG of whatever this browser can show: SVG and BMP anywhere, and HEIC in Safari. */
export async function redraw(file: Blob): Promise<Blob> {
  const image = new Image();
  image.src = URL.createObjectURL(file);
  try {
    await image.decode();
    const fit = LONG_SIDE / Math.max(image.width, image.height);
    const scale = file.type === 'image/svg+xml' ? fit : Math.min(1, fit);
    const canvas = new OffscreenCanvas(image.width * scale, image.height * scale);
    canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
    return await canvas.convertToBlob();
  } catch {
    throw refusal('UNSUPPORTED_FILE');
  } finally {
    URL.revokeObjectURL(image.src);
  }
}
