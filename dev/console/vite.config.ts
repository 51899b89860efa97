import { mergeConfig } from 'vite';
import config from '../../apps/console/vite.config.ts';

export default mergeConfig(config, { publicDir: '../../apps/console/public' });
