import type { Account } from '@icc/api';
import { createSafeContext } from '@mantine/core';
import { create } from 'zustand';

interface SessionState {
  /** Undefined until the server has said whether this browser is signed in. */
  account?: Account | null;
  /** The session ended without the teacher asking for it. */
  wasCutShort?: boolean;
}

export const useSession = create<SessionState>(() => ({}));

export type Teacher = Account['users'][number] & Pick<Account, 'email'>;

export const [TeacherContext, useTeacher] = createSafeContext<Teacher>('No teacher is signed in.');
