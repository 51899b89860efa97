import { BookOpen, Megaphone, NotebookPen, Video } from 'lucide-react';

export const KIND_ICONS = {
  homework: NotebookPen,
  session: Video,
  message: Megaphone,
  lesson: BookOpen,
};
