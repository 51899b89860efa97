import type { Outputs } from '@icc/api';
import { NEUTRAL_BRAND, type Brand } from '@icc/theme';
import { createContext, use } from 'react';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

export type Institute = Outputs['institute']['institute'];

export const InstituteContext = createContext<Institute | null>(null);

export function useInstitute(): Institute {
  const institute = use(InstituteContext);
  if (!institute) throw new Error('The institute has not been loaded.');
  return institute;
}

interface Look {
  name?: string;
  brand: Brand;
}

/** What the console wears. It is remembered, so that the next visit starts in the same colours. */
export const useLook = create<Look>()(
  persist((): Look => ({ brand: NEUTRAL_BRAND }), { name: 'icc:console:look' }),
);
