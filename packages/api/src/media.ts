import { LIMITS, type AudioRef, type ImageRef, type VideoRef } from '@icc/domain';

// Files travel outside the JSON contract: PUT and GET /media/<id>.

export const MEDIA_PATH = '/media';

export interface RefByKind {
  image: ImageRef;
  audio: AudioRef;
  video: VideoRef;
}

export type MediaKind = keyof RefByKind;

export interface PurposeRules {
  kind: MediaKind;
  maxBytes: number;
  maxMs?: number;
}

/** What a file is for decides what it may be, and who may send and read it. */
export const MEDIA_PURPOSES = {
  logo: { kind: 'image', maxBytes: LIMITS.imageBytes },
  lessonImage: { kind: 'image', maxBytes: LIMITS.imageBytes },
  lessonAudio: { kind: 'audio', maxBytes: LIMITS.audioBytes, maxMs: LIMITS.lessonMediaMs },
  lessonVideo: { kind: 'video', maxBytes: LIMITS.videoBytes, maxMs: LIMITS.lessonMediaMs },
  recording: { kind: 'audio', maxBytes: LIMITS.recordingBytes, maxMs: LIMITS.recordingMs },
  /** A teacher's voice for a student, which the institute's other teachers may not hear. */
  voiceNote: { kind: 'audio', maxBytes: LIMITS.recordingBytes, maxMs: LIMITS.voiceNoteMs },
} as const satisfies Record<string, PurposeRules>;

export type MediaPurpose = keyof typeof MEDIA_PURPOSES;

export type RefFor<P extends MediaPurpose> = RefByKind[(typeof MEDIA_PURPOSES)[P]['kind']];

/** The types that iOS, Android and browsers all take. A copy on a phone needs its extension. */
export const MEDIA_EXTENSIONS = {
  'image/webp': 'webp',
  'audio/mp4': 'm4a',
  'audio/mpeg': 'mp3',
  'video/mp4': 'mp4',
} as const;

const extensions = new Map(Object.entries(MEDIA_EXTENSIONS));

/** Null for a recording that is not converted, which a device may play but must not keep. */
export const extensionOf = (contentType: string) => extensions.get(contentType) ?? null;

/** For a fetch with a bearer token. The student app names its student. */
export const mediaPath = (id: string, studentId?: string) =>
  `${MEDIA_PATH}/${id}${studentId ? `?studentId=${studentId}` : ''}`;

export interface UploadTarget<P extends MediaPurpose = MediaPurpose> {
  /** Made on the device, so that a repeat returns the first result. */
  id: string;
  purpose: P;
  studentId?: string;
}

/** The declared length tells a whole file from a cut-off one, which often still parses. */
export const uploadPath = ({ id, purpose, studentId }: UploadTarget, bytes: number) =>
  `${mediaPath(id, studentId)}${studentId ? '&' : '?'}purpose=${purpose}&bytes=${bytes}`;
