import { expect, test } from 'vitest';
import { audioTreatment, isPhoneVideo } from './playable';

const AAC = { codec: 'mp4a.40.2', sampleRate: 44_100, channels: 2 };
const H264 = { codec: 'avc1.640028', width: 1920, height: 1080 };

const mp4 = (audio, video) => ({ mimeType: 'video/mp4', audio, video });

test.each([
  ['full HD', true, mp4(AAC, H264)],
  ['upright full HD', true, mp4(AAC, { ...H264, width: 1080, height: 1920 })],
  ['no sound', true, mp4(null, H264)],
  ['4K', false, mp4(AAC, { ...H264, width: 3840, height: 2160 })],
  ['ten bits', false, mp4(AAC, { ...H264, codec: 'avc1.6e0028' })],
  ['Opus for sound', false, mp4({ ...AAC, codec: 'opus' }, H264)],
  ['an unknown sound', false, mp4({ ...AAC, codec: '' }, H264)],
])('a video with %s is fit for every phone: %s', (_name, isFit, contents) => {
  expect(isPhoneVideo(contents)).toBe(isFit);
});

test.each([
  ['high-efficiency AAC', 'repackage', { ...AAC, codec: 'mp4a.40.5' }],
  ["AAC's Main profile", null, { ...AAC, codec: 'mp4a.40.1' }],
  ['AAC at 96 kHz', null, { ...AAC, sampleRate: 96_000 }],
  ['stereo Opus', 'encode', { ...AAC, codec: 'opus' }],
  ['surround Opus', null, { ...AAC, codec: 'opus', channels: 6 }],
])("the server's treatment of %s is %s", (_name, treatment, audio) => {
  expect(audioTreatment(mp4(audio, null))).toBe(treatment);
});
