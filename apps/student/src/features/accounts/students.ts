import type { Client } from '@icc/api';
import { files } from '../../device/files';
import { forgetPreferencesOf } from '../../device/preferences';
import { openStore } from '../../device/store';
import { openStudent, type Student } from '../../offline';
import { dropCachedMedia } from '../media';

/** The students whose things this device holds. */
export function createStudents(client: Client) {
  const opened = new Map<string, Student>();

  function get(id: string): Student {
    const student = opened.get(id) ?? openStudent(client, id);
    opened.set(id, student);
    return student;
  }

  /** For signing out. Unsent work stays, and goes when this account next signs in. */
  async function putAway(id: string) {
    get(id).outbox.stop();
    await Promise.all([get(id).cache.forget(), dropCachedMedia(id)]);
  }

  /** For a student who has been deleted. Unsent work goes too. */
  async function erase(id: string) {
    await putAway(id);
    const everything = openStore(`students/${id}`);
    await Promise.all([files.remove(id), ...(await everything.keys()).map(everything.remove)]);
    forgetPreferencesOf(id);
  }

  return { get, putAway, erase };
}
