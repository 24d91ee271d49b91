import { ApiError } from '@plotside/contract';
import { fileTypeFromBuffer } from 'file-type';

export type MediaType = { kind: 'photo' } | { kind: 'voice'; contentType: string };

interface AudioContainer {
  contentType: string;
  /** Byte strings that declare a video track. The signature of a container does not tell. */
  videoMarkers: string[];
}

const PHOTO_EXTENSIONS = new Set(['jpg', 'png', 'webp', 'gif']);

const MP4: AudioContainer = {
  contentType: 'audio/mp4',
  videoMarkers: [`hdlr${'\0'.repeat(8)}vide`],
};
const OGG: AudioContainer = { contentType: 'audio/ogg', videoMarkers: ['\x80theora'] };
const WEBM: AudioContainer = {
  contentType: 'audio/webm',
  videoMarkers: ['\x85V_VP8', '\x85V_VP9', '\x85V_AV1', 'V_MPEG'],
};

/** By the extension that file-type reports. Android's MPEG-4 recorder may use a 3GP brand. */
const AUDIO_CONTAINERS: Partial<Record<string, AudioContainer>> = {
  m4a: MP4,
  mp4: MP4,
  '3gp': MP4,
  ogg: OGG,
  opus: OGG,
  webm: WEBM,
};

/** Types an upload by its content; its name and declared type are ignored. */
export async function detectMediaType(content: Buffer): Promise<MediaType> {
  // file-type rejects some truncated files instead of reporting an unknown type.
  const fileType = await fileTypeFromBuffer(content).catch(() => undefined);
  const extension = fileType?.ext ?? '';
  if (PHOTO_EXTENSIONS.has(extension)) return { kind: 'photo' };
  const container = AUDIO_CONTAINERS[extension];
  if (container?.videoMarkers.every((marker) => !content.includes(marker, 0, 'latin1'))) {
    return { kind: 'voice', contentType: container.contentType };
  }
  throw new ApiError(
    'unsupportedMediaType',
    `Expected a JPEG, PNG, WebP or GIF photo, or M4A, WebM or Ogg audio; got ${fileType?.mime ?? 'an unknown type'}`,
  );
}
