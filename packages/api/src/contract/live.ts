import {
  ATTENDANCE_MARKS,
  blockSchema,
  flag,
  integer,
  LIMITS,
  list,
  oneOf,
  record,
  text,
  uuid,
  variants,
} from '@icc/domain';
import { string, type InferType } from 'yup';
import { count, nameSchema, rows, timestamp } from './fields';
import { liveSessionSchema, sessionPlanFields } from './live-fields';
import { done, route } from './route';
import { input, output } from './standard-schema';

const classId = uuid();
const sessionId = uuid();
const studentId = uuid();
const created = output({ id: uuid() });
const ticket = output({ ticket: string().required() });

const SESSION = '/live-sessions/{sessionId}';
const taughtSession = liveSessionSchema.shape({ classId, className: nameSchema });
/** `isOnline` is false for a class that was held in a room. */
const heldSession = taughtSession.shape({ isOnline: flag() });

const timetable = {
  comingSessions: route(
    'GET',
    '/live-sessions',
    'Open classes, and the next of each series',
  ).output(
    output({
      /** False while the server has no provider of sound and picture. */
      isSetUp: flag(),
      sessions: rows(taughtSession.shape({ laterCount: count() })),
    }),
  ),

  laterSessions: route('GET', `${SESSION}/later`, 'The rest of a weekly series')
    .input(input({ sessionId }))
    .output(output({ sessions: rows(liveSessionSchema) })),

  scheduleSessions: route('POST', '/live-sessions', 'Schedule a live class, once or weekly')
    .input(input(sessionPlanFields))
    .output(done),

  cancelSession: route(
    'POST',
    `${SESSION}/cancellation`,
    'Cancel a class, or its series from it on',
  )
    .input(input({ sessionId, andLater: flag() }))
    .output(done),

  openSession: route('POST', '/classes/{classId}/live', 'Open a live class, unless one is open')
    .input(input({ classId, sessionId: sessionId.optional() }))
    .output(created),

  endSession: route('POST', `${SESSION}/end`, 'End a live class for everyone')
    .input(input({ sessionId }))
    .output(done),
};

const aya = integer(1, LIMITS.ayatPerPassage);
const boardSources = {
  nothing: record({ kind: oneOf(['nothing']) }),
  passage: record({ kind: oneOf(['passage']), sura: integer(1, 114), from: aya, to: aya }),
  block: record({ kind: oneOf(['block']), lessonId: uuid(), blockId: uuid() }),
};
export type BoardSource = InferType<(typeof boardSources)[keyof typeof boardSources]>;

const place = integer(0, LIMITS.blockText);

const teaching = {
  teacherTicket: route('POST', `${SESSION}/tickets`, "A teacher's ticket for one connection")
    .input(input({ sessionId }))
    .output(ticket),

  giveFloor: route('PUT', `${SESSION}/floor`, 'Let one student speak, or none')
    .input(input({ sessionId, studentId: studentId.nullable() }))
    .output(done),

  lowerHand: route('DELETE', `${SESSION}/students/{studentId}/hand`, "Lower a student's hand")
    .input(input({ sessionId, studentId }))
    .output(done),

  removeFromRoom: route(
    'PUT',
    `${SESSION}/students/{studentId}/removed`,
    'Keep a student out of this live class, or undo that',
  )
    .input(input({ sessionId, studentId, removed: flag() }))
    .output(done),

  blocksToShow: route('GET', `${SESSION}/lessons/{lessonId}`, "A lesson's published blocks")
    .input(input({ sessionId, lessonId: uuid() }))
    .output(output({ blocks: rows(blockSchema) })),

  showOnBoard: route('PUT', `${SESSION}/board`, 'Put a passage or a block on every screen')
    .input(input({ sessionId, source: variants<BoardSource>(boardSources) }))
    .output(done),

  pointAt: route('PUT', `${SESSION}/pointer`, 'Point at a word on the board, or at none')
    .input(
      input({
        sessionId,
        boardId: uuid(),
        pointer: record({ line: place, word: place }).nullable(),
      }),
    )
    .output(done),
};

const mark = oneOf(ATTENDANCE_MARKS);

const attendance = {
  heldSessions: route('GET', '/held-sessions', 'Classes that have been held, newest first')
    .input(input({ after: sessionId.optional() }))
    .output(
      output({
        sessions: rows(heldSession.shape({ attendedCount: count(), studentCount: count() })),
        next: sessionId.nullable(),
      }),
    ),

  createRegister: route('POST', '/held-sessions', 'Start the register of a class held in a room')
    .input(input({ classId, title: text(LIMITS.title), localStart: sessionPlanFields.localStart }))
    .output(created),

  deleteRegister: route(
    'DELETE',
    '/held-sessions/{sessionId}',
    'Delete a class that no student joined online',
  )
    .input(input({ sessionId }))
    .output(done),

  attendance: route('GET', `${SESSION}/attendance`, 'Who attended a class')
    .input(input({ sessionId }))
    .output(
      output({
        session: heldSession,
        students: rows(
          record({
            id: uuid(),
            displayName: nameSchema,
            mark,
            isCorrected: flag(),
            joinedAt: timestamp().nullable(),
            minutes: count(),
          }),
        ),
      }),
    ),

  markAttendance: route('PUT', `${SESSION}/attendance`, 'Take or correct attendance')
    .input(input({ sessionId, studentIds: list(uuid(), LIMITS.studentsPerClass), mark }))
    .output(done),
};

const JOINED = '/students/{studentId}/live-sessions/{sessionId}';

const attending = {
  studentTicket: route('POST', `${JOINED}/tickets`, "A student's ticket for one connection")
    .input(input({ studentId, sessionId }))
    .output(ticket),

  raiseHand: route('PUT', `${JOINED}/hand`, 'Raise a hand, or lower it')
    .input(input({ studentId, sessionId, raised: flag() }))
    .output(done),
};

export const live = { ...timetable, ...teaching, ...attendance, ...attending };
