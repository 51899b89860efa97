import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { LANGUAGES } from '@icc/domain';
import type { Manifest } from 'vite';

export const BUILDS = {
  student: resolve('apps/student/dist/web'),
  console: resolve('apps/console/dist'),
};

/** Of gzipped JavaScript. */
export const LIMITS_KB = { student: 900, console: 300 };

export const gzippedKB = (folder: string, scripts: string[]) =>
  Math.ceil(
    [...new Set(scripts)].reduce(
      (sum, name) => sum + statSync(join(folder, `${name}.gz`)).size,
      0,
    ) / 1000,
  );

/** The service worker fetches every script but the crash reporter's. */
function studentKB() {
  const names = readdirSync(BUILDS.student, { recursive: true, encoding: 'utf8' });
  const scripts = names.filter((name) => name.endsWith('.js') && !name.includes('sentry-sdk-'));
  return gzippedKB(BUILDS.student, scripts);
}

/** The entry holds all from signing in to the Overview, and fetches the first words of one language. */
function consoleKB() {
  const path = join(BUILDS.console, '.vite/manifest.json');
  const manifest = JSON.parse(readFileSync(path, 'utf8')) as Manifest;

  function scriptsOf(source: string): string[] {
    const chunk = manifest[source];
    if (!chunk) throw new Error(`The console's build lacks ${source}.`);
    return [chunk.file, ...(chunk.imports ?? []).flatMap(scriptsOf)];
  }

  const weights = LANGUAGES.map((language) => {
    const words = Object.keys(manifest).filter(
      (source) => source.startsWith(`src/i18n/${language}/`) && source.endsWith('.json'),
    );
    return gzippedKB(BUILDS.console, ['index.html', ...words].flatMap(scriptsOf));
  });
  return Math.max(...weights);
}

export const weighFirstLoads = () => [
  { app: 'The student app', KB: studentKB(), limit: LIMITS_KB.student },
  { app: 'The console', KB: consoleKB(), limit: LIMITS_KB.console },
];
