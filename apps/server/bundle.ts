import { build } from 'esbuild';

/** An entry point and its threads. Both paths start from this folder. */
export const bundleServer = (main: string, outdir: string) =>
  build({
    absWorkingDir: import.meta.dirname,
    entryPoints: {
      main,
      'marking-worker': 'src/features/work/marking/marking-worker.ts',
      'media-worker': 'src/features/media/worker/media-worker.ts',
    },
    outdir,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    sourcemap: true,
    plugins: [
      {
        // Our own workspaces are TypeScript source, so they alone are bundled.
        name: 'leave-npm-packages',
        setup: (plugin) =>
          plugin.onResolve({ filter: /^[^./]/ }, ({ path, kind }) =>
            kind === 'entry-point' || path.startsWith('@icc/') ? undefined : { external: true },
          ),
      },
    ],
  });
