import { files } from '../../device/files';

// Each file sits alone in a folder named by its media id, so that it is found without knowing its
// extension. The folders are the only record, and no index can fall out of step with them.

/** Unsent recordings. Nothing that frees space may touch them. */
export const takesShelf = (studentId: string) => `${studentId}/takes`;

const classesFolder = (studentId: string) => `${studentId}/classes`;

/** Copies of what the server also holds. */
export const classShelf = (studentId: string, classId: string) =>
  `${classesFolder(studentId)}/${classId}`;

/** An iPhone's players go by the extension. */
export const placeOn = (shelf: string, mediaId: string, extension: string) =>
  `${shelf}/${mediaId}/file.${extension}`;

export async function findOn(shelf: string, mediaId: string): Promise<string | undefined> {
  const [name] = await files.list(`${shelf}/${mediaId}`);
  return name && `${shelf}/${mediaId}/${name}`;
}

export const removeFrom = (shelf: string, mediaId: string) => files.remove(`${shelf}/${mediaId}`);

/** The address of the student's own copy, if the device has one. */
export async function findCopy(studentId: string, mediaId: string): Promise<string | undefined> {
  const classIds = await files.list(classesFolder(studentId));
  for (const shelf of [takesShelf(studentId), ...classIds.map((id) => classShelf(studentId, id))]) {
    const path = await findOn(shelf, mediaId);
    if (path) return files.address(path);
  }
  return undefined;
}

const copiesOf = (studentId: string, classId?: string) =>
  classId ? classShelf(studentId, classId) : classesFolder(studentId);

/** In one class, or in all of them. */
export const bytesOfCopies = (studentId: string, classId?: string) =>
  files.bytesIn(copiesOf(studentId, classId));

export const removeCopies = (studentId: string, classId?: string) =>
  files.remove(copiesOf(studentId, classId));
