import { router, useLocalSearchParams } from 'expo-router';
import { useCachedQuery, usePendingWork, useStudent, withPendingWork } from '../../offline';
import {
  CoverStatusBar,
  goBack,
  Header,
  PendingState,
  Screen,
  SyncTag,
  useLocalise,
} from '../../ui';
import { useJoinedClass } from '../classes/use-joined-class';
import { DownloadCourse } from '../offline/download-course';
import { UnsentWork } from '../progress/unsent-work';
import { CourseView } from './course-view';

const goHome = () => goBack('/');

export function CourseScreen() {
  const { classId } = useLocalSearchParams<{ classId: string }>();
  const localise = useLocalise();
  const course = useCachedQuery(useStudent().reads.course(classId));
  const joined = useJoinedClass(classId);
  const pending = usePendingWork();
  const placeholder = course.data ? undefined : <PendingState read={course} />;

  if (!joined) return <Screen header={<Header onBack={goHome} />}>{placeholder}</Screen>;

  return (
    <>
      <CoverStatusBar />
      <CourseView
        institute={joined.institute}
        title={localise(joined.course.title)}
        className={joined.name}
        isArchived={joined.isArchived}
        description={localise(joined.course.description)}
        lessons={course.data?.lessons.map((lesson) => withPendingWork(lesson, pending)) ?? []}
        onOpen={(lessonId) => router.navigate(`/classes/${classId}/lessons/${lessonId}`)}
        onBack={goHome}
        onRefresh={course.refetch}
        tag={<SyncTag read={course} />}
        notice={
          <>
            <DownloadCourse classId={classId} lessons={course.data?.lessons ?? []} />
            <UnsentWork classId={classId} />
          </>
        }
        placeholder={placeholder}
      />
    </>
  );
}
