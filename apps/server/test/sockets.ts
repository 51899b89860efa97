import { once } from 'node:events';
import { SOCKET_PATH } from '@icc/api';
import { expect, onTestFinished } from 'vitest';
import WebSocket from 'ws';

export async function openSocket({ url }, accessToken) {
  const socket = new WebSocket(url.replace('http', 'ws') + SOCKET_PATH);
  onTestFinished(() => socket.close());
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'hello', accessToken }));
  return socket;
}

export async function listenAs(server, person) {
  const socket = await openSocket(server, await person.session.accessToken());
  const changes = [];
  socket.on('message', (data) => {
    const { change } = JSON.parse(data);
    if (change) changes.push(change);
  });
  await once(socket, 'message');

  const hears = (change) => expect.poll(() => changes, { timeout: 20_000 }).toContainEqual(change);
  return { socket, changes, hears };
}
