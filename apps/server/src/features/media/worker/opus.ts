import { AudioSample, CustomAudioDecoder, type AudioCodec, type EncodedPacket } from 'mediabunny';
import { OpusDecoder } from 'opus-decoder';

/** A WebM's times wander by milliseconds, and following them would add clicks. */
const JITTER_SECONDS = 0.2;

/** Node has no WebCodecs, and Opus is what browsers and messaging apps record. */
export class WasmOpusDecoder extends CustomAudioDecoder {
  // Opus mixes stereo down by itself.
  private readonly decoder = new OpusDecoder({ channels: 1 });
  private reached = -Infinity;

  static override supports(codec: AudioCodec, config: { numberOfChannels: number }) {
    return codec === 'opus' && config.numberOfChannels <= 2;
  }

  init() {
    return this.decoder.ready;
  }

  decode(packet: EncodedPacket) {
    const { channelData, samplesDecoded, sampleRate } = this.decoder.decodeFrame(packet.data);
    const [data] = channelData;
    if (!data || samplesDecoded === 0) return;

    const followsGap = packet.timestamp - this.reached > JITTER_SECONDS;
    const timestamp = followsGap ? packet.timestamp : this.reached;
    this.reached = timestamp + samplesDecoded / sampleRate;
    this.onSample(
      new AudioSample({ data, format: 'f32', numberOfChannels: 1, sampleRate, timestamp }),
    );
  }

  flush() {
    this.reached = -Infinity;
  }

  close() {
    this.decoder.free();
  }
}
