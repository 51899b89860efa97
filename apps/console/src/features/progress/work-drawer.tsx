import { StudentDrawer } from './student-drawer';
import { StudentWork } from './student-work';
import type { Column, OpenWork, Student } from './table';

interface WorkDrawerProps {
  classId: string;
  students: Student[];
  studentId: string;
  lesson: Column | undefined;
  isOpen: boolean;
  onOpen?: OpenWork;
  onClose: () => void;
}

/** One cell's answers. */
export function WorkDrawer({ classId, studentId, lesson, onOpen, ...drawer }: WorkDrawerProps) {
  return (
    <StudentDrawer
      {...drawer}
      studentId={studentId}
      subtitle={lesson?.title}
      onOpen={onOpen && ((id) => lesson && onOpen(id, lesson.id))}
    >
      {lesson && (
        <StudentWork cell={{ classId, studentId, lessonId: lesson.id }} hasTest={lesson.hasTest} />
      )}
    </StudentDrawer>
  );
}
