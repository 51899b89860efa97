import type { Runner } from 'graphile-worker';
import type { Log } from './log';

const RESTART_MS = 5_000;

/** The job runner gives up for good after minutes without a database, while the server goes on. */
export async function keepRunning(newRunner: () => Promise<Runner>, log: Log) {
  let runner: Runner | undefined;
  let retry: NodeJS.Timeout | undefined;
  let isStopped = false;

  async function start() {
    runner = await newRunner();
    runner.promise.then(restart, restart);
    if (isStopped) await runner.stop();
  }

  function restart(err: unknown) {
    runner = undefined;
    if (isStopped) return;
    log.warn({ err }, 'Background jobs stopped, and will be started again');
    retry = setTimeout(() => void start().catch(restart), RESTART_MS);
  }

  await start();

  return {
    async stop() {
      isStopped = true;
      clearTimeout(retry);
      await runner?.stop();
    },
  };
}
