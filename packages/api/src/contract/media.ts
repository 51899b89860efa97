import { LIMITS, list, oneOf, record, uuid } from '@icc/domain';
import { string } from 'yup';
import { MEDIA_EXTENSIONS } from '../media';
import { count, rows } from './fields';
import { route } from './route';
import { input, output } from './standard-schema';

export const media = {
  /** An id that the caller may not read is left out, as one that names nothing is. */
  mediaLinks: route('POST', '/media-links', 'Links to one file each, which expire in minutes')
    .input(input({ ids: list(uuid(), LIMITS.mediaLinks), studentId: uuid().optional() }))
    .output(
      output({
        expiresInSeconds: count(),
        links: rows(
          record({
            id: uuid(),
            /** To be put after the server's address. */
            path: string().required(),
            /** Null unless the file is in its final form, which alone is worth keeping. */
            extension: oneOf(Object.values(MEDIA_EXTENSIONS)).nullable(),
            bytes: count(),
          }),
        ),
      }),
    ),
};
