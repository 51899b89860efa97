import type { Outputs } from '@icc/api';
import { NEUTRAL_BRAND, type Brand } from '@icc/theme';
import { createSafeContext } from '@mantine/core';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

export type Institute = Outputs['institute']['institute'];

export const [InstituteContext, useInstitute] = createSafeContext<Institute>(
  'No teacher is signed in.',
);

interface Look {
  name?: string;
  brand: Brand;
}

/** What the console wears. It is remembered, so that the next visit starts in the same colours. */
export const useLook = create<Look>()(
  persist((): Look => ({ brand: NEUTRAL_BRAND }), { name: 'icc:console:look' }),
);
