import type { Outputs } from '@icc/api';
import { createSafeContext } from '@mantine/core';

type Workplace = Outputs['institute']['workplace'];

/** What many pages share. It is read on signing in, and the socket keeps it fresh. */
export const [WorkplaceContext, useWorkplace] = createSafeContext<Workplace>(
  'No teacher is signed in.',
);
