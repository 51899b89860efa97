import { refusal, UnreachableError, versionFields } from '@icc/api';

/** One document behind the contract's versioned save, on a network that a test can break. */
export function versionedServer(value, conditions = {}) {
  let inFlight = 0;
  const server = {
    stored: { version: crypto.randomUUID(), value },
    network: 'up',
    latencyMs: 50,
    refuses: null,
    requests: 0,
    mostInFlight: 0,
    ...conditions,

    saveAsColleague(theirs) {
      server.stored = { version: crypto.randomUUID(), value: theirs };
    },

    remote: {
      load: async () => server.stored,
      async save(sent, { version, basedOn }) {
        server.requests += 1;
        server.mostInFlight = Math.max(server.mostInFlight, ++inFlight);
        await new Promise((resolve) => setTimeout(resolve, server.latencyMs));
        inFlight -= 1;

        if (server.network === 'down') throw new UnreachableError();
        if (server.refuses) throw server.refuses;
        if (!versionFields.basedOn.isValidSync(basedOn)) throw refusal('INVALID_INPUT');
        if (!basedOn.includes(server.stored.version)) throw refusal('STALE_VERSION');
        server.stored = { version, value: sent };
        if (server.network === 'losesReplies') throw new UnreachableError();
      },
    },
  };
  return server;
}
