import { isMainThread } from 'node:worker_threads';
import { register } from 'tsx/esm/api';

// For `--import`, which worker threads inherit. tsx and Vitest each compile the main thread alone.
if (!isMainThread) register();
