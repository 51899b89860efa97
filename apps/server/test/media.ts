import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { mediaPath } from '@icc/api';
import { uploadFile } from '../../../dev/upload';
import { attemptOf, openLesson, sampleExercise, withLesson } from './lessons';

export const fixture = (name) =>
  readFileSync(new URL(`../../../test/fixtures/${name}`, import.meta.url));

/** Takes bytes, or the name of a fixture. */
export const upload = (person, purpose, file, target) =>
  uploadFile(person, purpose, new Blob([typeof file === 'string' ? fixture(file) : file]), target);

export const bearer = async (person) => ({
  authorization: `Bearer ${await person.session.accessToken()}`,
});

export async function download(person, mediaId, { headers, method } = {}) {
  const studentId = person.session.device.app === 'student' ? person.id : undefined;
  const response = await fetch(person.serverUrl + mediaPath(mediaId, studentId), {
    method,
    headers: { ...(await bearer(person)), ...headers },
  });
  const body = Buffer.from(await response.arrayBuffer());
  return { status: response.status, headers: Object.fromEntries(response.headers), body };
}

/** Files in the store that no row names. */
export async function strayFiles({ db, filesDir }) {
  const entries = await readdir(filesDir, { recursive: true, withFileTypes: true });
  const rows = await db.selectFrom('media').select('fileKey').execute();
  return entries
    .filter((entry) => entry.isFile() && !rows.some(({ fileKey }) => fileKey === entry.name))
    .map(({ name }) => name);
}

export const withRecitation = (classroom) =>
  withLesson(classroom, { exercises: [sampleExercise('recitation')] });

/** Sends an attempt that names a recording, and returns what its upload must say. */
export async function nameRecording(room, id = randomUUID()) {
  const [exercise] = (await openLesson(room)).exercises;
  const answer = { recording: { mediaId: id, durationMs: 3_000 } };
  await room.student.api.work.submitAttempt(attemptOf(room, exercise, answer));
  return { id, studentId: room.student.id };
}
