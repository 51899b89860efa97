import { everyoneInCourse, teachersOfInstitute } from '../../platform/audiences';
import type { Teacher } from '../../platform/caller';
import type { Services } from '../../platform/services';

type Context = Services & { teacher: Teacher };

/** For a change that students can see. */
export async function announceCourse({ db, bus, teacher }: Context, courseId: string) {
  bus.announce(await everyoneInCourse(db, teacher.instituteId, courseId), {
    topic: 'course',
    courseId,
  });
}

/** For a change of which students must learn nothing. */
export async function announceDraft({ db, bus, teacher }: Context, courseId: string) {
  bus.announce(await teachersOfInstitute(db, teacher.instituteId), { topic: 'course', courseId });
}
