import type { Contents } from './inspect';

/** AAC-LC and the two high-efficiency profiles. */
const PHONE_AAC = /^mp4a\.(40\.(2|5|29)|67)$/;

/** H.264 Baseline, Main and High, which are 8-bit 4:2:0. */
const PHONE_H264 = /^avc1\.(42|4d|64)/i;

export const hasPhoneSound = ({ audio }: Contents) =>
  audio !== null && PHONE_AAC.test(audio.codec) && audio.sampleRate <= 48_000;

/** A cheap phone decodes up to full HD, upright or on its side. */
export function hasPhonePicture({ video }: Contents) {
  if (!video || !PHONE_H264.test(video.codec)) return false;
  const shortSide = Math.min(video.width, video.height);
  return shortSide > 0 && shortSide <= 1088 && Math.max(video.width, video.height) <= 1920;
}

export const isPhoneVideo = (contents: Contents) =>
  contents.mimeType === 'video/mp4' &&
  hasPhonePicture(contents) &&
  (contents.audio === null || hasPhoneSound(contents));

/** What the server does to make a sound playable everywhere. Null if it has no decoder for it. */
export function audioTreatment(contents: Contents): 'none' | 'repackage' | 'encode' | null {
  if (!contents.audio || contents.video) return null;
  if (contents.mimeType === 'audio/mpeg') return 'none';
  if (hasPhoneSound(contents)) return 'repackage';
  const { codec, channels } = contents.audio;
  return /^(opus|ulaw|alaw|pcm-\w+)$/.test(codec) && channels <= 2 ? 'encode' : null;
}
