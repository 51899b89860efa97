import { randomUUID } from 'node:crypto';
import { assistantScene } from './assistant';
import { hifzInputs } from './hifz';
import { homeworkScene } from './homework';
import {
  attemptOf,
  openLesson,
  RIGHT,
  sitTest,
  sittingOf,
  testQuestion,
  textBlock,
  withLesson,
} from './lessons';
import { nameRecording, upload, withRecitation } from './media';
import { ask, questionOf } from './messages';
import { outsidersOf } from './outsiders';
import { reviewInputs } from './review';
import { liveScene } from './live';

/** One student's work in one class, an input for each route that aims at it, and those kept out. */
export async function newScene(world) {
  const content = {
    blocks: [textBlock()],
    exercises: [testQuestion({ isTest: false }), testQuestion()],
  };
  const room = await withLesson(await world.newClassroom(), content);
  const { teacher, studentId, classId, courseId, lessonId, draft, code } = room;
  const lesson = await openLesson(room);
  const { id: submissionId } = await sitTest(room, [RIGHT]);
  const review = await reviewInputs(room, submissionId);
  const reviewIds = [review.reviewItem.attemptId, review.deleteSavedCorrection.id];

  const homework = await homeworkScene(room);
  const messageId = await ask(room, 'Which letter is this?');
  const message = { id: randomUUID(), classId, body: 'It is ba.', voice: null };

  const institute = await teacher.api.institute.institute();
  const { course, version: courseVersion } = await teacher.api.courses.course({ courseId });
  const { version: lessonVersion } = await teacher.api.courses.lessonDraft({ lessonId });
  const [member] = (await teacher.api.progress.classRecord({ classId })).students;
  const after = (version) => ({ version: randomUUID(), basedOn: [version] });

  const named = await nameRecording(await withRecitation(room));
  const { mediaId } = await upload(room.student, 'recording', 'tones.mp3', named);

  await world.newSibling(room.student);
  const { outsiders, owner } = await outsidersOf(world, room);
  await teacher.api.staff.inviteTeacher({ email: 'invited@example.org', language: 'en' });
  const [invitation] = (await teacher.api.staff.staff()).invitations;

  const inputs = {
    me: undefined,
    addChild: { userId: studentId, displayName: 'Changed', language: 'fr' },
    removeChild: { userId: studentId, password: teacher.password },
    setPin: { userId: studentId, pinHash: '0'.repeat(64) },
    resetPin: { userId: studentId, password: teacher.password },
    dataLink: { password: teacher.password },
    updateProfile: { userId: studentId, displayName: 'Changed', language: 'fr' },
    workplace: undefined,
    institute: undefined,
    saveInstitute: { ...institute, ...after(institute.version) },
    inviteTeacher: { email: 'another@example.org', language: 'en' },
    createCourse: course,
    staff: undefined,
    withdrawInvitation: { invitationId: invitation.id },
    removeTeacher: { teacherId: teacher.id, successorId: owner.id },
    handOverOwnership: { teacherId: teacher.id, password: teacher.password },
    classTeachers: { classId },
    setClassTeacher: { classId, teacherId: owner.id, teaches: true },
    instituteClasses: undefined,
    moveStudent: { classId, studentId, toClassId: owner.classId },
    archiveClass: { classId, archived: true },
    startNextTerm: { classId, courseId, name: 'Mine', archive: true },
    copyCourse: { courseId, title: { en: 'Mine' } },
    courses: undefined,
    reorderCourses: { courseIds: [courseId] },
    course: { courseId },
    saveCourse: { ...course, courseId, ...after(courseVersion) },
    archiveCourse: { courseId, archived: true },
    createLesson: { courseId, title: {} },
    reorderLessons: { courseId, lessonIds: [lessonId] },
    lessonDraft: { lessonId },
    saveLessonDraft: { lessonId, draft, ...after(lessonVersion) },
    publishLesson: { lessonId, version: lessonVersion },
    duplicateLesson: { lessonId },
    archiveLesson: { lessonId, archived: true },
    lessonsByCourse: { studentId, classId },
    lesson: { studentId, classId, lessonId },
    classes: undefined,
    archivedClasses: { after: classId },
    createClass: { courseId, name: 'Mine' },
    roster: { classId },
    renameClass: { classId, name: 'Changed' },
    generateCode: { classId },
    revokeCode: { classId },
    removeStudent: { classId, studentId, removed: true },
    home: { studentId },
    joinClass: { studentId, code },
    leaveClass: { studentId, classId },
    submitAttempt: attemptOf(room, lesson.exercises[0], RIGHT),
    submitTest: sittingOf(room, lesson, [RIGHT]),
    correctedTest: { studentId, classId, submissionId },
    ...review,
    studentWork: { classId, studentId, lessonId },
    reopenTest: { classId, studentId, lessonId },
    viewBlocks: {
      studentId,
      classId,
      lessonRevisionId: lesson.revisionId,
      blockIds: [draft.blocks[0].id],
    },
    ...homework.inputs,
    ...(await hifzInputs(room)),
    progressForUser: { studentId },
    progressTable: { classId },
    classRecord: { classId, studentId },
    saveRemark: { classId, studentId, text: 'A good term.', ...after(member.remark.version) },
    lessonResults: { classId, lessonId, language: 'en' },
    ...(await liveScene(world, room)),
    threads: { studentId },
    thread: { studentId, classId },
    askQuestion: questionOf(room, 'And this one?'),
    readThread: { studentId, classId, messageId },
    inbox: { classId },
    classThread: { classId, studentId },
    readQuestions: { classId, studentId, messageId },
    sendReply: { ...message, studentId },
    sendAnnouncement: message,
    setPushToken: { token: 'a-phone', platform: 'ios', isOn: false },
    ...(await assistantScene(world, room)),
    suras: undefined,
    passage: { sura: 1, from: 1, to: 1 },
    searchQuran: { words: 'الحمد' },
    mediaLinks: { studentId, ids: [mediaId] },
  };

  return {
    room,
    inputs,
    outsiders,
    owner,
    /** Ids that only the student and their teacher may learn, and those that the course's people may. */
    privateIds: [studentId, mediaId, messageId, submissionId, ...homework.ids, ...reviewIds, code],
    courseIds: [institute.id, courseId, lessonId, draft.blocks[0].id],
  };
}
