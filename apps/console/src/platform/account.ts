import type { Account } from '@icc/api';
import { createContext, use } from 'react';
import { create } from 'zustand';

interface SessionState {
  /** Undefined until the server has said whether this browser is signed in. */
  account?: Account | null;
  /** The session ended without the teacher asking for it. */
  wasCutShort?: boolean;
}

export const useSession = create<SessionState>(() => ({}));

export type Teacher = Account['users'][number] & Pick<Account, 'email'>;

export const TeacherContext = createContext<Teacher | null>(null);

export function useTeacher(): Teacher {
  const teacher = use(TeacherContext);
  if (!teacher) throw new Error('No teacher is signed in.');
  return teacher;
}
