import { mergeConfig } from 'vitest/config';
import quick from './vitest.quick.config.ts';

export default mergeConfig(quick, {
  test: {
    include: ['*.test.ts'],
    provide: { families: 40, writesPerFamily: 250, variantsPerInput: 10_000 },
    fileParallelism: false,
  },
});
