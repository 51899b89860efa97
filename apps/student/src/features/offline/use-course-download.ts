import { create } from 'zustand';
import { useStudent } from '../../offline';
import { downloadCourse, planDownload, type Plan } from './course-copy';

export type Download =
  | { phase: 'sizing' }
  | { phase: 'asking'; plan: Plan }
  | { phase: 'fetching'; plan: Plan; bytes: number; stop: () => void }
  | { phase: 'failed'; error: unknown };

/** By student and class. A download goes on when its screen is left. */
const useDownloads = create<Record<string, Download | undefined>>(() => ({}));

export function useCourseDownload(classId: string) {
  const student = useStudent();
  const key = `${student.id}/${classId}`;
  const show = (download?: Download) => useDownloads.setState({ [key]: download });
  const fail = (error: unknown) => show({ phase: 'failed', error });

  function start(plan: Plan) {
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (bytes: number) =>
      show({ phase: 'fetching', plan, bytes, stop: () => controller.abort() });

    onProgress(0);
    downloadCourse(student, classId, plan, { signal, onProgress }).then(
      () => show(),
      (error: unknown) => (signal.aborted ? show() : fail(error)),
    );
  }

  function measure() {
    show({ phase: 'sizing' });
    planDownload(student, classId).then(
      (plan) => (plan.bytes > 0 ? show({ phase: 'asking', plan }) : start(plan)),
      fail,
    );
  }

  return { download: useDownloads((all) => all[key]), measure, start, dismiss: () => show() };
}
