import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/**
 * Carries all of a browser's traffic to the site. Cut, it passes no byte and closes nothing, as a
 * real network fails. The browser's own offline mode would tell the page at once.
 */
export async function layCable(site) {
  const sockets = new Set();
  let held = null;
  const pass = (step) => (held ? held.push(step) : step());

  function forward(from, to) {
    sockets.add(from);
    from.on('data', (data) => pass(() => to.write(data)));
    from.on('close', () => pass(() => to.end()));
    from.on('error', () => undefined);
  }

  const relay = createServer((browser) => {
    const server = connect(Number(site.env.PORT), '127.0.0.1');
    forward(browser, server);
    forward(server, browser);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${relay.address().port}`,
    cut: () => void (held = []),
    mend() {
      held.forEach((step) => step());
      held = null;
    },
    close() {
      relay.close();
      sockets.forEach((socket) => socket.destroy());
    },
  };
}
