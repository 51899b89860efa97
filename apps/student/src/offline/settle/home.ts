import type { HomeClass } from '../reads';
import type { Student } from '../student';

export const amendHomeCards = ({ cache, reads }: Student, change: (card: HomeClass) => HomeClass) =>
  cache.amend(reads.home().queryKey, (home) => ({ ...home, classes: home.classes.map(change) }));
