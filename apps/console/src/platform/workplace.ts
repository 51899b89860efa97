import type { Outputs } from '@icc/api';
import { createContext, use } from 'react';

export type Workplace = Outputs['institute']['workplace'];

export const WorkplaceContext = createContext<Workplace | null>(null);

/** What many pages share. It is read on signing in, and the socket keeps it fresh. */
export function useWorkplace(): Workplace {
  const workplace = use(WorkplaceContext);
  if (!workplace) throw new Error('No teacher is signed in.');
  return workplace;
}
