import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { SharedObject } from './shared-object';

export const videoPlayers: VideoPlayer[] = [];
beforeEach(() => void videoPlayers.splice(0));

class VideoPlayer extends SharedObject {
  status = 'loading';
  playing = false;
  playsWhenReady = false;
  currentTime = 0;
  source;

  constructor(source) {
    super();
    this.source = source;
    videoPlayers.push(this);
  }
  become(status) {
    this.status = status;
    this.emit('statusChange', { status });
    this.settle();
  }
  settle() {
    this.assertHeld();
    const isPlaying = this.playsWhenReady && this.status === 'readyToPlay';
    if (isPlaying === this.playing) return;
    this.playing = isPlaying;
    this.emit('playingChange', { isPlaying });
  }
  play() {
    this.playsWhenReady = true;
    this.settle();
  }
  pause() {
    this.playsWhenReady = false;
    this.settle();
  }
  async replaceAsync(source) {
    this.source = source;
    this.currentTime = 0;
    this.become('loading');
  }
}

export function useVideoPlayer(source) {
  const [player] = useState(() => new VideoPlayer(source));
  useEffect(() => () => player.release(), [player]);
  return player;
}

export const VideoView = () => <View testID="video" />;
