import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { weighFirstLoads } from './first-loads';

// Proves, from the source maps, that no production bundle holds a file from dev/, test/ or bench/,
// and keeps each web app's first load within its limit.

const BUNDLES = [
  'apps/server/dist',
  'apps/console/dist',
  'apps/student/dist/web',
  'apps/student/dist/native/_expo/static/js/ios',
  'apps/student/dist/native/_expo/static/js/android',
];

const isTooling = (source: string) => /(^|\/)(dev|test|bench)\/|\.test\.tsx?$/.test(source);

const ourSourcesIn = (folder: string) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.js.map'))
    .flatMap(
      (name) =>
        (JSON.parse(readFileSync(join(folder, name), 'utf8')) as { sources: string[] }).sources,
    )
    .filter((source) => !source.includes('node_modules'))
    .map((source) => source.replace(process.cwd(), ''));

for (const folder of BUNDLES) {
  const sources = ourSourcesIn(folder);
  const tooling = sources.filter(isTooling);
  if (!sources.some((source) => /src\/start\.tsx?$/.test(source))) {
    throw new Error(`${folder} has no source map of its app.`);
  }
  if (tooling.length > 0) throw new Error(`${folder} holds ${tooling.join(', ')}`);
  console.log(`${folder}: ${sources.length} of our files, and no stand-in`);
}

for (const { app, KB, limit } of weighFirstLoads()) {
  const weight = `${app} first loads ${KB} KB of gzipped JavaScript, and may load ${limit}`;
  if (KB > limit) throw new Error(weight);
  console.log(weight);
}
