import { readdir, readFile } from 'node:fs/promises';
import { parse } from 'node:path';
import type { Client, MediaPurpose } from '@icc/api';
import {
  passageText,
  type Language,
  type LessonDraft,
  type Localised,
  type Passage,
} from '@icc/domain';
import sharp from 'sharp';
import { uploadFile } from '../upload';

export interface Shelf {
  /** A folder of `media/`. */
  folder: string;
  /** SVG, by name. */
  pictures: Record<string, string>;
  suras: number[];
}

const upload = <P extends MediaPurpose>(teacher: Client, purpose: P, file: Buffer) =>
  uploadFile(teacher, purpose, new Blob([new Uint8Array(file)]));

export const uploadDrawing = async (
  teacher: Client,
  purpose: 'logo' | 'lessonImage',
  svg: string,
) => upload(teacher, purpose, await sharp(Buffer.from(svg)).png().toBuffer());

/** Fetches everything first, so that a lesson can name what it needs without waiting. */
async function stock<Name, Item>(names: Name[], fetchOne: (name: Name) => Promise<Item>) {
  const items = await Promise.all(names.map(fetchOne));
  return (name: Name): Item => {
    const item = items[names.indexOf(name)];
    if (!item) throw new Error(`The sample has nothing called "${String(name)}"`);
    return item;
  };
}

async function stockFiles<P extends MediaPurpose>(
  teacher: Client,
  purpose: P,
  folder: string,
  extension: string,
) {
  const base = new URL(`media/${folder}/`, import.meta.url);
  const files = (await readdir(base)).map((file) => parse(file));
  return stock(
    files.filter(({ ext }) => ext === extension).map(({ name }) => name),
    async (name) => upload(teacher, purpose, await readFile(new URL(name + extension, base))),
  );
}

async function stockSuras({ api }: Client, numbers: number[]) {
  const { suras } = await api.quran.suras();
  return stock(numbers, async (sura) => {
    const { passage } = await api.quran.passage({
      sura,
      from: 1,
      to: suras[sura - 1]?.ayaCount ?? 1,
    });
    const part = (from: number, to: number): Passage => ({
      ...passage,
      ayat: passage.ayat.slice(from - 1, to),
    });
    return { passage, ayat: (from: number, to = from) => passageText(part(from, to)) };
  });
}

/** Uploads an institute's files, and takes its suras from the server's verified text. */
export async function gatherMaterials(teacher: Client, { folder, pictures, suras }: Shelf) {
  const [sound, video, picture, sura] = await Promise.all([
    stockFiles(teacher, 'lessonAudio', folder, '.mp3'),
    stockFiles(teacher, 'lessonVideo', folder, '.mp4'),
    stock(Object.keys(pictures), (name) =>
      uploadDrawing(teacher, 'lessonImage', pictures[name] ?? ''),
    ),
    stockSuras(teacher, suras),
  ]);
  return { sound, video, picture, sura };
}

export type Materials = Awaited<ReturnType<typeof gatherMaterials>>;

export interface SampleCourse {
  title: Localised;
  description: Localised;
  language: Language;
  lessons: ((materials: Materials) => LessonDraft)[];
}
