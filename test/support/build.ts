import { execSync } from 'node:child_process';

/** Browser tests run on the production build. Set SKIP_BUILD while changing only the tests. */
export default function build() {
  if (!process.env.SKIP_BUILD) execSync('npm run build', { stdio: 'inherit' });
}
