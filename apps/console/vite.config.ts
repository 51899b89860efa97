import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  // The page's Content-Security-Policy refuses fonts that are inlined as data.
  build: { assetsInlineLimit: 0 },
});
