import { markAnswer } from '@icc/domain';

export const mark = (task: Parameters<typeof markAnswer>) => markAnswer(...task);
