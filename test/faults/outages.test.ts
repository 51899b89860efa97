import { rename, rm, writeFile } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { startProduction } from '../support/production';
import { expectAllKept } from './outages/audit';
import { newClass, startTraffic } from './outages/traffic';

const site = await startProduction({ PGAPPNAME: 'server' }, { isQuiet: true });
afterAll(site.close);
const rooms = await newClass(site);
let { server } = site;

async function killServer() {
  for (let kill = 0; kill < 2; kill++) {
    await server.stop('SIGKILL');
    server = await site.addProcess({ PORT: site.env.PORT });
    await setTimeout(500);
  }
}

async function cutConnections() {
  for (let cut = 0; cut < 60; cut++) {
    await sql`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = 'server'`.execute(site.db);
    await setTimeout(60);
  }
}

/** A file in place of the folder fails every read and write, whoever runs the test. */
async function failFileStore() {
  const away = `${site.folder}-away`;
  await rename(site.folder, away);
  await writeFile(site.folder, '');
  await setTimeout(3_000);
  await rm(site.folder);
  await rename(away, site.folder);
}

async function failMailServer() {
  site.mailOutage.isDown = true;
  await expect.poll(() => site.mailOutage.refusals, { timeout: 60_000 }).toBeGreaterThan(5);
  site.mailOutage.isDown = false;
}

test.each([
  ['the mail server fails', failMailServer, []],
  ['the file store fails', failFileStore, ['upload']],
  ['its database connections are cut', cutConnections, expect.arrayContaining(['sitting'])],
  ['the server is killed', killServer, expect.arrayContaining(['sitting'])],
])('when %s under load, nothing is lost or doubled', async (_title, fault, interrupted) => {
  const traffic = startTraffic(rooms);
  await setTimeout(1_000);
  await fault();
  const { acknowledged, retried } = await traffic
    .finish()
    .finally(() => expect(server.log().match(/^.*The server crashed/gm)).toBeNull());

  expect([...retried]).toEqual(interrupted);
  // These two can strike between the sending of a mail and the record that it was sent.
  const mayMailTwice = [cutConnections, killServer].includes(fault);
  await expectAllKept(site, acknowledged, { mayMailTwice });
});
