import { courseTitleSchema, descriptionSchema, type Course, type Outputs } from '@icc/api';
import { useServices } from '../../platform';
import { useAutosave } from '../../ui';

export type CourseWithLessons = Outputs['courses']['course'];
export type Details = Omit<Course, 'id'>;

const versioned = ({ version, course: { title, description, language } }: CourseWithLessons) => ({
  version,
  value: { title, description, language },
});

export function useCourseDetails(read: CourseWithLessons) {
  const { client, queries, queryClient } = useServices();
  const courseId = read.course.id;

  return useAutosave<Details>({
    key: `course:${courseId}`,
    stored: versioned(read),
    isValid: ({ title, description }) =>
      courseTitleSchema.isValidSync(title) && descriptionSchema.isValidSync(description),
    save: (details, versions) =>
      client.api.courses.saveCourse({ courseId, ...details, ...versions }),
    load: async () => versioned(await client.api.courses.course({ courseId })),
    onSaved() {
      void queryClient.invalidateQueries({ queryKey: queries.courses.key() });
      void queryClient.invalidateQueries({ queryKey: queries.institute.workplace.key() });
    },
  });
}
