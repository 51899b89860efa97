import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  build: {
    // An inlined font would be downloaded whether or not any text is drawn in it.
    assetsInlineLimit: 0,
    // `npm run check:bundles` weighs the first load by it.
    manifest: true,
  },
});
