import { execSync } from 'node:child_process';

/** Live classes are tested on the dev entries, which hand in the stand-in room. */
const BUILDS = ['npm run build', 'npm run build:dev'];

/** Browser tests run on the builds. Set SKIP_BUILD while changing only the tests. */
export default function build() {
  if (process.env.SKIP_BUILD) return;
  for (const command of BUILDS) execSync(command, { stdio: 'inherit' });
}
