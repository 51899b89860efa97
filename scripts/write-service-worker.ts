import { generateSW } from 'workbox-build';

// Lets the student web app start with no network. Its data and media are the app's own to keep.

const [folder] = process.argv.slice(2);

const { warnings } = await generateSW({
  globDirectory: folder,
  globPatterns: ['**/*.{html,js,css,png,ico}', 'manifest.json'],
  // A crash can't be reported without a network anyway.
  globIgnores: ['**/sentry-sdk-*'],
  dontCacheBustURLsMatching: /^(_expo|assets)\//,
  maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
  swDest: `${folder}/service-worker.js`,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  clientsClaim: true,
  navigateFallback: '/index.html',
  // The preview has to be as new as the console that frames it.
  navigateFallbackDenylist: [/^\/(api|console|media|preview)([/?]|$)/, /^[^?]*\.\w+(\?|$)/],
  // An institute uses two or three of the sixteen faces.
  runtimeCaching: [
    {
      urlPattern: ({ url }) => /^\/assets\/.*\.ttf$/.test(url.pathname),
      handler: 'CacheFirst',
      options: { cacheName: 'fonts', expiration: { maxEntries: 32 } },
    },
  ],
});

// A file left out would break the app only once it was offline.
if (warnings.length > 0) throw new Error(warnings.join('\n'));
