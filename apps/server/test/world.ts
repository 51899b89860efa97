import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { refusalOf } from '@icc/api';
import { diskFiles } from '@icc/disk-files';
import { afterAll, inject } from 'vitest';
import { scratchDatabase } from '../../../dev/databases';
import { newDevice } from '../../../dev/people';
import { createInbox } from '../../../dev/stand-ins/inbox';
import { liveRoomHost } from '../../../dev/stand-ins/live-room-host';
import { startServer } from '../src/start';
import { createCast } from './cast';
import { freePort } from './free-port';

export { newPerson } from './cast';

export const credentialsOf = ({ email, password }) => ({ email, password });

/** The code with which a request is refused; undefined if it succeeds. */
export const refusedWith = (request) =>
  request.then(
    () => undefined,
    (error) => refusalOf(error)?.code ?? Promise.reject(error),
  );

/** A real server on a database of its own, until the test file ends. */
export async function startWorld(providers = {}) {
  const database = await scratchDatabase(inject('templateUrl'));
  const filesDir = await mkdtemp(join(tmpdir(), 'icc-files-'));
  const inbox = createInbox();
  const secret = randomUUID();
  const servers = [];

  async function addServer(options = {}) {
    const port = await freePort();
    const url = `http://127.0.0.1:${port}`;
    const server = await startServer({
      databaseUrl: database.url,
      secret,
      host: '127.0.0.1',
      port,
      publicUrl: url,
      logLevel: 'error',
      providers: {
        mailer: inbox.mailer,
        files: diskFiles(filesDir),
        liveRooms: liveRoomHost,
        ...providers,
      },
      ...options,
    });
    servers.push(server);
    const close = () => servers.splice(servers.indexOf(server), 1)[0].close();
    return { url, services: server.services, close };
  }

  afterAll(async () => {
    await Promise.all(servers.map((server) => server.close()));
    await database.drop();
    await rm(filesDir, { recursive: true });
  });

  const { url, services } = await addServer();

  return {
    url,
    services,
    db: services.db,
    inbox,
    filesDir,
    addServer,
    ...createCast(url, inbox, services),
    newDevice: (app) => newDevice(url, app),
  };
}
