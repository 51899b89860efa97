export function createSocket() {
  throw new Error('Reach Janus by WebSocket: its Unix socket transport is not installed.');
}
