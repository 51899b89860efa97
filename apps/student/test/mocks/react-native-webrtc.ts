export const RTCView = 'RTCView';

export class MediaStream {
  release = jest.fn();
  getTracks = () => [{ kind: 'audio' }];
  toURL = () => 'native-stream';
}

export const getUserMedia = jest.fn(async () => new MediaStream());

export const peers = [];

class RTCPeerConnection {
  connectionState = 'new';
  listeners = {};

  constructor(configuration) {
    this.configuration = configuration;
    peers.push(this);
  }

  addEventListener = (type, listener) => (this.listeners[type] = listener);
  addTransceiver = jest.fn();
  createOffer = async () => ({ sdp: 'offer' });
  createAnswer = async () => ({ sdp: 'answer' });
  setLocalDescription = async () => {};
  getStats = async () => [];
  close = () => (this.connectionState = 'closed');

  async setRemoteDescription() {
    this.listeners.track?.({ track: { kind: 'video' }, streams: [new MediaStream()] });
  }

  connect() {
    this.connectionState = 'connected';
    this.listeners.connectionstatechange();
  }
}

export function registerGlobals() {
  globalThis.RTCPeerConnection = RTCPeerConnection;
  globalThis.navigator ??= {};
  globalThis.navigator.mediaDevices = { getUserMedia };
}
