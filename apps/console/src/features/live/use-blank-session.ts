import type { TaughtClass } from '@icc/api';
import { useInstitute } from '../../platform';
import { wallTimeOf } from '@icc/domain/wall-time';

/** The first class, at the start of the institute's present hour. */
export function useBlankSession(classes: TaughtClass[]) {
  const now = wallTimeOf(new Date().toISOString(), useInstitute().timeZone);
  return { classId: classes[0]?.id ?? '', title: '', localStart: now.replace(/\d\d$/, '00') };
}
