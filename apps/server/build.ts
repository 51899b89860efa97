import { bundleServer } from './bundle';

await bundleServer('main.ts', 'dist');
