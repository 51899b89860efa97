import { buffer } from 'node:stream/consumers';
import { extensionOf, MEDIA_PURPOSES, refusal } from '@icc/api';
import type { Insertable } from 'kysely';
import { authenticate, ownStudent, type Caller } from '../../platform/caller';
import { fromNow } from '../../platform/database/columns';
import type { Database } from '../../platform/database/connect';
import type { Media } from '../../platform/database/tables';
import { found } from '../../platform/routes';
import type { Services } from '../../platform/services';
import { attachRecordings, awaitedRecording } from '../work/recordings';
import { convertSound } from './convert-sound';
import { examine } from './examine';
import { fitForPhones } from './images';
import { declaredUpload, incomingFile, type DeclaredUpload, type MediaRequest } from './incoming';
import { contentOf, storeFile } from './stored-files';

const RECORDINGS = { name: 'recordings', times: 500, minutes: 60 };

type Claim = Pick<Media, 'id' | 'purpose' | 'instituteId' | 'studentId' | 'authorId'>;

/** Whose file this is to be. A student sends only a recording that an attempt of theirs names. */
async function claimOf(db: Database, caller: Caller, upload: DeclaredUpload): Promise<Claim> {
  const { id, purpose } = upload;
  if (purpose !== 'recording') {
    const teacher = found(caller.teacher);
    const authorId = purpose === 'voiceNote' ? teacher.id : null;
    return { id, purpose, instituteId: teacher.instituteId, studentId: null, authorId };
  }
  const attempt = await awaitedRecording(db, ownStudent(caller, upload.studentId), id);
  return { id, purpose, instituteId: null, studentId: found(attempt).studentId, authorId: null };
}

async function storedRef(db: Database, claim: Claim) {
  const row = await db
    .selectFrom('media')
    .where('id', '=', claim.id)
    .selectAll()
    .executeTakeFirst();
  if (!row) return undefined;

  const claimed = ['purpose', 'instituteId', 'studentId', 'authorId'] as const;
  if (claimed.some((column) => row[column] !== claim[column])) throw refusal('NOT_FOUND');
  const { id: mediaId, width, height, durationMs } = row;
  return { mediaId, ...(width && { width, height }), ...(durationMs && { durationMs }) };
}

/** Of two uploads of one id at once, the first to finish stands. */
const insertMedia = (db: Database, row: Insertable<Media>) =>
  db.transaction().execute(async (trx) => {
    const isFinal = extensionOf(row.type) !== null;
    const inserted = await trx
      .insertInto('media')
      .values({ ...row, convertingUntil: isFinal ? null : fromNow('10 minutes') })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    // A sign-in code must not wait behind a whole class's recordings.
    if (inserted && !isFinal) await convertSound.enqueue(trx, row.id, { priority: 1 });
  });

async function receive(services: Services, request: MediaRequest, claim: Claim, bytes: number) {
  const { db, files } = services;
  const { purpose } = claim;
  const chunks = incomingFile(request, bytes);

  if (purpose === 'logo' || purpose === 'lessonImage') {
    // The original, with the place where it was taken, never reaches the store.
    const { data, ...size } = await fitForPhones(await buffer(chunks), purpose);
    await storeFile(services, contentOf(data), (file) =>
      insertMedia(db, { ...claim, ...file, ...size, type: 'image/webp' }),
    );
  } else {
    await storeFile(services, { chunks, bytes }, async (file) => {
      const facts = await examine(files, file, MEDIA_PURPOSES[purpose]);
      await insertMedia(db, { ...claim, ...file, ...facts });
    });
  }
  return found(await storedRef(db, claim));
}

export async function uploadMedia(services: Services, request: MediaRequest) {
  const caller = await authenticate(services, request.headers.authorization);
  const upload = declaredUpload(request);
  const claim = await claimOf(services.db, caller, upload);
  if (claim.studentId) await services.rateLimits.count(RECORDINGS, claim.studentId);

  const earlier = await storedRef(services.db, claim);
  const ref = earlier ?? (await receive(services, request, claim, upload.bytes));
  // On a repeat too, as the first try may have ended just before this.
  if (claim.studentId) await attachRecordings(services, claim.studentId);
  return ref;
}
